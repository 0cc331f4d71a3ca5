import type { Route } from "../../http/route";

export function createCareerRoutes(): Route[] {
  return [];
}
