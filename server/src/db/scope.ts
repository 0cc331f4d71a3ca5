import { AsyncLocalStorage } from "node:async_hooks";

import type { Role } from "@waymark/contract/common";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient, QueryConfig } from "pg";

/** The user on whose behalf a scope runs, as resolved by the database. */
export interface Actor {
  id: string;
  role: Role;
  schoolId: string;
  sessionId: string;
  timeZone: string;
  /** The current date in the school's time zone. */
  today: string;
  passMarkPercent: number;
}

export interface Credentials {
  tokenHash: string;
  now: Date;
}

export class InvalidSessionError extends Error {}

const scopeStorage = new AsyncLocalStorage<{ client: PoolClient | null }>();

const scopedClient = {
  query(config: QueryConfig, values?: unknown[]) {
    const client = scopeStorage.getStore()?.client;
    if (!client) throw new Error("db was queried outside runInScope");
    return client.query(config, values);
  },
};

/**
 * Queries as the current scope's actor, under row-level security. The scope is already a
 * transaction, and a nested `transaction()` would commit it, so the type omits that method.
 */
export const db: Omit<NodePgDatabase, "transaction"> = drizzle({
  client: scopedClient as PoolClient,
  casing: "snake_case",
});

async function beginScope(client: PoolClient, { tokenHash, now }: Credentials): Promise<Actor> {
  // The pool pipelines, so both statements share one round trip.
  const [, { rows }] = await Promise.all([
    client.query("begin"),
    client.query<{ actor: Actor | null }>({
      name: "begin_scope",
      text: "select begin_scope($1, $2) as actor",
      values: [tokenHash, now.toISOString()],
    }),
  ]);
  const actor = rows[0]?.actor;
  if (!actor) throw new InvalidSessionError("tokenHash matches no valid session");
  return actor;
}

/**
 * Runs `operation` in one transaction as the session's user. Never wait on the network in it.
 *
 * `operation` may query before `actor` resolves. Its statements queue behind the session check,
 * and see no rows if that check fails.
 */
export async function runInScope<Result>(
  restrictedPool: Pool,
  credentials: Credentials,
  operation: (actor: Promise<Actor>) => Promise<Result>,
): Promise<Result> {
  const client = await restrictedPool.connect();
  const scope: { client: PoolClient | null } = { client };

  function endScope(statement: "commit" | "rollback") {
    // A query that outlives the operation must fail, not run in the next user's transaction.
    scope.client = null;
    const completion = client.query(statement);
    // Statements run in order, so the next scope can queue its own behind this one.
    client.release();
    return completion;
  }

  const actor = beginScope(client, credentials);
  const [, result] = await Promise.all([actor, scopeStorage.run(scope, operation, actor)]).catch(
    async (error: unknown) => {
      await Promise.allSettled([endScope("rollback")]);
      throw error;
    },
  );
  await endScope("commit");
  return result;
}
