import { AsyncLocalStorage } from "node:async_hooks";

import { type DestinationStream, type Level, type Logger, pino } from "pino";

import { unwrapQueryError } from "./db/errors";

/** Every line that is logged while a request is served carries that request's id. */
export const requestIdStorage = new AsyncLocalStorage<string>();

/** Messages from PostgreSQL, SMTP and HTTP clients can quote user data, so none is logged. */
function serialiseError(error: unknown) {
  const {
    name,
    code,
    constraint,
    message = "",
    stack = "",
  } = Object(unwrapQueryError(error)) as Partial<Error & { code: string; constraint: string }>;
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { name, code, constraint, stack: frames.join("\n") };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serialiseError },
      mixin: () => ({ requestId: requestIdStorage.getStore() }),
    },
    destination,
  );
}
