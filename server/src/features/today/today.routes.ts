import type { Route } from "../../http/route";

export const todayRoutes: Route[] = [];
