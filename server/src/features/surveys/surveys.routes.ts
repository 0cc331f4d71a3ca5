import type { Route } from "../../http/route";

export const surveyRoutes: Route[] = [];
