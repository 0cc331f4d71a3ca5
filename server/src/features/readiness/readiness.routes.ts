import { readinessEndpoints } from "@waymark/contract/readiness";
import type { Pool } from "pg";

import { probeRestrictedLogin } from "../../db/restricted-login";
import { definePublicRoute, type Route } from "../../http/route";

/** Mail, SMS and the AI are not probed: every server shares them, and most calls need none. */
export function createReadinessRoutes(restrictedPool: Pool): Route[] {
  return [
    definePublicRoute(readinessEndpoints.checkReadiness, () =>
      probeRestrictedLogin(restrictedPool),
    ),
  ];
}
