import type { Route } from "../../http/route";

export const attentionRoutes: Route[] = [];
