import { authEndpoints } from "@waymark/contract/auth";

import { sessions } from "../../db/schema/auth";
import { deleteRecord } from "../../http/records";
import { definePublicRoute, defineRoute, type Route } from "../../http/route";
import type { AuthService } from "./auth.service";

export function createAuthRoutes(authService: AuthService): Route[] {
  return [
    definePublicRoute(authEndpoints.sendCode, authService.sendCode),
    definePublicRoute(authEndpoints.verifyCode, authService.verifyCode),
    defineRoute(authEndpoints.signOut, ({ actor }) => deleteRecord(sessions, actor.sessionId)),
  ];
}
