import { timingSafeEqual } from "node:crypto";

import { idSchema } from "@waymark/contract/common";
import type { Endpoint } from "@waymark/contract/endpoint";
import type { Request, RequestHandler } from "express";

import type { Database } from "../db/connect";
import { auditEvents } from "../db/schema/audit";
import { type Actor, runInScope } from "../db/scope";
import { hashToken } from "../hasher";
import { classifyError } from "./error-handler";
import { ACCESS_DENIED, HttpError, UNAUTHENTICATED, UNKNOWN_ROUTE } from "./errors";
import { getBearerToken } from "./request";
import type { ScopeOpener } from "./route";

function findRequestedId(request: Request): string | undefined {
  const { studentId } = Object(request.body) as { studentId?: unknown };
  return idSchema.safeParse(request.params.id ?? studentId).data;
}

export function createScopeOpener(
  { restrictedPool, ownerDb }: Database,
  { access, method, path }: Endpoint,
  request: Request,
  now: Date,
): ScopeOpener {
  let actorId: string | undefined;

  function requireRole(actor: Actor): Actor {
    actorId = actor.id;
    if (!access.includes(actor.role)) throw new HttpError(ACCESS_DENIED);
    return actor;
  }

  return async (operation) => {
    const tokenHash = hashToken(getBearerToken(request));
    try {
      return await runInScope(restrictedPool, { tokenHash, now }, async (sessionActor) => {
        const actor = sessionActor.then(requireRole);
        const result = operation(actor);
        // A refused session or role takes precedence over the operation's own outcome.
        await Promise.allSettled([actor, result]);
        await actor;
        return result;
      });
    } catch (error) {
      // Written after the rollback, so that the refusal does not undo its own log entry.
      if (actorId && classifyError(error).status === 403) {
        await ownerDb.insert(auditEvents).values({
          at: now,
          kind: "request_refused",
          actorId,
          subjectId: findRequestedId(request),
          detail: `${method.toUpperCase()} ${path}`,
        });
      }
      throw error;
    }
  };
}

export function requirePlatformKey(platformApiKey: string | undefined): RequestHandler {
  return (request, _response, next) => {
    if (!platformApiKey) throw new HttpError(UNKNOWN_ROUTE);
    const actualHash = Buffer.from(hashToken(getBearerToken(request)));
    const expectedHash = Buffer.from(hashToken(platformApiKey));
    if (!timingSafeEqual(actualHash, expectedHash)) throw new HttpError(UNAUTHENTICATED);
    next();
  };
}
