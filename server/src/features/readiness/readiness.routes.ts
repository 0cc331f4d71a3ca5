import type { Pool } from "pg";

import type { Route } from "../../http/route";

export function createReadinessRoutes(_restrictedPool: Pool): Route[] {
  return [];
}
