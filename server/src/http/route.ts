import type { Role } from "@waymark/contract/common";
import type { Endpoint, ParsedRequestOf, ResponseOf } from "@waymark/contract/endpoint";
import type { Locale } from "@waymark/contract/locale";
import type { Request } from "express";

import type { Actor } from "../db/scope";
import { parseRequest } from "./request";

/** A response before `JSON.stringify`, which turns each `Date` into the contract's string. */
export type Unserialised<Value> = Value extends string
  ? string extends Value
    ? string | Date
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Unserialised<Value[Key]> }
    : Value;

/** Opens a scope for the request's session. It fails unless the session and the role are valid. */
export type ScopeOpener = <Result>(
  operation: (actor: Promise<Actor>) => Promise<Result>,
) => Promise<Result>;

/** Opens a scope and runs `operation` once the session and the role have been checked. */
export type ScopeRunner = <Result>(
  operation: (actor: Actor) => Result | Promise<Result>,
) => Promise<Result>;

export interface RouteContext {
  request: Request;
  now: Date;
  openScope: ScopeOpener;
}

export interface Route {
  endpoint: Endpoint;
  handleRequest: (context: RouteContext) => unknown;
}

type Handler<E extends Endpoint, Extra = unknown> = (
  input: ParsedRequestOf<E> & { locale: Locale; now: Date } & Extra,
) => Unserialised<ResponseOf<E>> | Promise<Unserialised<ResponseOf<E>>>;

type SessionEndpoint = Endpoint & { access: readonly Role[] };

function createScopeRunner(openScope: ScopeOpener): ScopeRunner {
  return (operation) => openScope(async (actor) => operation(await actor));
}

/** The usual route: the whole handler is one transaction as the signed-in user. */
export function defineRoute<E extends SessionEndpoint>(
  endpoint: E,
  handler: Handler<E, { actor: Actor }>,
): Route {
  return {
    endpoint,
    handleRequest: ({ request, now, openScope }) =>
      createScopeRunner(openScope)((actor) =>
        handler({ ...parseRequest(endpoint, request), now, actor }),
      ),
  };
}

/** For a read that does not need the actor: its queries share the session check's round trip. */
export function defineReadRoute<E extends SessionEndpoint & { method: "get" }>(
  endpoint: E,
  handler: Handler<E>,
): Route {
  return {
    endpoint,
    handleRequest: ({ request, now, openScope }) =>
      openScope(async () => handler({ ...parseRequest(endpoint, request), now })),
  };
}

/** For a handler that waits on something slow: it holds a connection only inside `runInScope`. */
export function defineUnscopedRoute<E extends SessionEndpoint>(
  endpoint: E,
  handler: Handler<E, { actor: Actor; runInScope: ScopeRunner }>,
): Route {
  return {
    endpoint,
    handleRequest: async ({ request, now, openScope }) => {
      const runInScope = createScopeRunner(openScope);
      const actor = await runInScope((scopeActor) => scopeActor);
      return handler({ ...parseRequest(endpoint, request), now, actor, runInScope });
    },
  };
}

export function definePublicRoute<E extends Endpoint & { access: "public" }>(
  endpoint: E,
  handler: Handler<E, { sourceAddress: string }>,
): Route {
  return {
    endpoint,
    handleRequest: ({ request, now }) =>
      handler({ ...parseRequest(endpoint, request), now, sourceAddress: request.ip ?? "" }),
  };
}

/** The router checks `PLATFORM_API_KEY` before it reads the body. */
export function definePlatformRoute<E extends Endpoint & { access: "platform" }>(
  endpoint: E,
  handler: Handler<E>,
): Route {
  return {
    endpoint,
    handleRequest: ({ request, now }) => handler({ ...parseRequest(endpoint, request), now }),
  };
}
