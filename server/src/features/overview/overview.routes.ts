import type { Route } from "../../http/route";

export const overviewRoutes: Route[] = [];
