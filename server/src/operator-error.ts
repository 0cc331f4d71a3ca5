import { unwrapQueryError } from "./db/errors";

/** A failure whose message tells the operator what to change. */
export class OperatorError extends Error {}

function describeFailure(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function exitWithError(error: unknown): never {
  console.error(describeFailure(unwrapQueryError(error)));
  process.exit(1);
}
