import { readMigrationFiles } from "drizzle-orm/migrator";
import type { Pool } from "pg";

import type { Hasher } from "../hasher";
import { describeFailure, OperatorError } from "../operator-error";
import { MIGRATIONS_DIRECTORY } from "../paths";
import type { Database } from "./connect";
import { findDatabaseError } from "./errors";
import { assertSecretMatches } from "./migrate";
import { probeRestrictedLogin } from "./restricted-login";

const MIN_POSTGRES_VERSION = 15;
const SQLSTATE_UNDEFINED_TABLE = "42P01";
const RUN_MIGRATE = "Run `npm run admin -- migrate`.";

export async function assertServerUsable(ownerPool: Pool): Promise<void> {
  const { rows } = await ownerPool
    .query<{ version: number }>(
      "select current_setting('server_version_num')::int / 10000 as version",
    )
    .catch((error: unknown) => {
      throw new OperatorError(`Can't use the database at DATABASE_URL: ${describeFailure(error)}`);
    });
  if (rows.some(({ version }) => version < MIN_POSTGRES_VERSION)) {
    throw new OperatorError(`DATABASE_URL must name PostgreSQL ${MIN_POSTGRES_VERSION} or later.`);
  }
}

async function countAppliedMigrations(ownerPool: Pool): Promise<number> {
  try {
    const { rows } = await ownerPool.query("select from drizzle.__drizzle_migrations");
    return rows.length;
  } catch (error) {
    if (findDatabaseError(error)?.code === SQLSTATE_UNDEFINED_TABLE) return 0;
    throw error;
  }
}

/** A database that is ahead is accepted, because old servers keep running during an upgrade. */
async function assertMigrated(ownerPool: Pool): Promise<void> {
  const appliedCount = await countAppliedMigrations(ownerPool);
  if (appliedCount === 0) throw new OperatorError(`The database is not set up. ${RUN_MIGRATE}`);
  if (appliedCount < readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length) {
    throw new OperatorError(`The database is older than this version of Waymark. ${RUN_MIGRATE}`);
  }
}

export async function assertDatabaseReady({
  ownerDb,
  restrictedPool,
  hasher,
}: Database & { hasher: Hasher }): Promise<void> {
  await assertServerUsable(ownerDb.$client);
  await assertMigrated(ownerDb.$client);
  await assertSecretMatches(ownerDb, hasher);
  await probeRestrictedLogin(restrictedPool).catch((error: unknown) => {
    throw new OperatorError(
      `The restricted database login was refused: ${describeFailure(error)}. ${RUN_MIGRATE}`,
    );
  });
}
