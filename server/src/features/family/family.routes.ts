import type { Route } from "../../http/route";

export const familyRoutes: Route[] = [];
