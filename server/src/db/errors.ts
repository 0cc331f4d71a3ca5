import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** Drizzle's wrapper repeats the query's parameter values in its message, so callers drop it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function findDatabaseError(error: unknown): DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause : undefined;
}
