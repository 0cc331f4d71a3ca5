import type { Route } from "../../http/route";

export const careerRoutes: Route[] = [];
