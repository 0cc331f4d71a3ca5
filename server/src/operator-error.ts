import { unwrapQueryError } from "./db/errors";

/** A failure whose message tells the operator what to change. */
export class OperatorError extends Error {}

/** Text for the operator's terminal. It can quote user data, so it must not be logged. */
export function describeFailure(error: unknown): string {
  const cause = unwrapQueryError(error);
  // A refused connection to a host with several addresses has an empty message of its own.
  if (cause instanceof AggregateError) return describeFailure(cause.errors[0]);
  return cause instanceof Error ? cause.message : String(cause);
}

export function exitWithError(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}
