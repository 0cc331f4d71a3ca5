import type { Route } from "../../http/route";

export const actionItemRoutes: Route[] = [];
