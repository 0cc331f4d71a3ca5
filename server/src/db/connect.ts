import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolConfig } from "pg";
import type { Logger } from "pino";

import type { Hasher } from "../hasher";
import { BatchingSocket } from "./batching-socket";
import { buildRestrictedUrl } from "./restricted-login";

const CONNECT_TIMEOUT_MS = 10_000;
const REQUEST_STATEMENT_TIMEOUT_MS = 15_000;
/** Ends the wait for a database host that has vanished without closing its connections. */
const REQUEST_READ_TIMEOUT_MS = 20_000;
/** Frees the locks of a server that has vanished in the middle of a request. */
const REQUEST_IDLE_TIMEOUT_MS = 60_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** Bypasses row-level security. Only sign-in, jobs, imports and operator calls receive it. */
export type OwnerDb = NodePgDatabase & { $client: Pool };
export type OwnerTransaction = Parameters<Parameters<OwnerDb["transaction"]>[0]>[0];

export interface Database {
  ownerDb: OwnerDb;
  restrictedPool: Pool;
  close: () => Promise<void>;
}

function createPool(config: PoolConfig, logger: Logger): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...config,
  });
  // Without listeners, a dropped connection would be an uncaught exception.
  const logError = (error: Error) => logger.warn({ err: error }, "database connection failed");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

export function connectDatabase(databaseUrl: string, hasher: Hasher, logger: Logger): Database {
  const ownerPool = createPool({ connectionString: databaseUrl }, logger);
  const restrictedPool = createPool(
    {
      connectionString: buildRestrictedUrl(databaseUrl, hasher),
      statement_timeout: REQUEST_STATEMENT_TIMEOUT_MS,
      query_timeout: REQUEST_READ_TIMEOUT_MS,
      idle_in_transaction_session_timeout: REQUEST_IDLE_TIMEOUT_MS,
      pipeline: true,
      stream: () => new BatchingSocket(),
    },
    logger,
  );
  return {
    ownerDb: drizzle({ client: ownerPool, casing: "snake_case" }),
    restrictedPool,
    close: async () => {
      await Promise.all([ownerPool.end(), restrictedPool.end()]);
    },
  };
}
