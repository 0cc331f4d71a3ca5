import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";

import type { Hasher } from "../hasher";
import { OperatorError } from "../operator-error";
import { MIGRATIONS_DIRECTORY } from "../paths";
import type { OwnerDb } from "./connect";
import { provisionRestrictedLogin } from "./restricted-login";
import { installation } from "./schema/system";

export async function assertSecretMatches(ownerDb: NodePgDatabase, hasher: Hasher): Promise<void> {
  const [stored] = await ownerDb.select().from(installation);
  if (stored?.secretFingerprint !== hasher.fingerprint) {
    throw new OperatorError("APP_SECRET is not the secret that this database was set up with.");
  }
}

export async function migrateDatabase(
  ownerDb: OwnerDb,
  databaseUrl: string,
  hasher: Hasher,
): Promise<void> {
  const client = await ownerDb.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('waymark.migrate'))");
    const lockedDb = drizzle({ client, casing: "snake_case" });
    await runMigrations({ pgPool: ownerDb.$client, logger: new Logger(() => () => undefined) });
    await migrate(lockedDb, { migrationsFolder: MIGRATIONS_DIRECTORY });

    if ((await lockedDb.$count(installation)) === 0) {
      await lockedDb.insert(installation).values({ secretFingerprint: hasher.fingerprint });
    }
    await assertSecretMatches(lockedDb, hasher);
    await provisionRestrictedLogin(client, databaseUrl, hasher);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
