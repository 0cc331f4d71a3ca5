import type { Route } from "../../http/route";

export const caseRoutes: Route[] = [];
