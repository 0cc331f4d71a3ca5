import type { Route } from "../../http/route";

export const classRoutes: Route[] = [];
