import {
  destination as createDestination,
  type DestinationStream,
  type Level,
  type Logger,
  pino,
} from "pino";

import { unwrapQueryError } from "./db/errors";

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
  return pino({ level, serializers: { err: serialiseError } }, destination);
}

/** Writes lines in batches, within a tenth of a second. pino writes the rest when the process exits. */
export function createBufferedStdout(): DestinationStream {
  return createDestination({ sync: false, minLength: 4096, periodicFlush: 100 });
}
