import { randomUUID } from "node:crypto";

import { count, desc, eq, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { OwnerDb } from "../../db/connect";
import { catalogueReleases, occupations } from "../../db/schema/careers";
import { readRelease } from "./read-release";
import type { Release } from "./release";

export interface LoadedCatalogue {
  name: string;
  occupationCount: number;
}

const INCOMING_VALUES = Object.fromEntries(
  Object.keys(getTableColumns(occupations)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]),
);

/** Makes `release` current. Occupations that it omits stay stored under their earlier release. */
export function storeRelease(ownerDb: OwnerDb, release: Release): Promise<void> {
  const releaseId = randomUUID();
  return ownerDb.transaction(async (transaction) => {
    // Concurrent imports must commit in the order of their sequence numbers. Reads are not blocked.
    await transaction.execute(sql`lock table ${catalogueReleases} in share row exclusive mode`);
    await transaction
      .insert(catalogueReleases)
      .values({ id: releaseId, name: release.name, credit: release.credit });
    await transaction
      .insert(occupations)
      .values(release.occupations.map((occupation) => ({ ...occupation, releaseId })))
      .onConflictDoUpdate({ target: occupations.code, set: INCOMING_VALUES });
  });
}

export async function importCatalogue(
  ownerDb: OwnerDb,
  inputPath: string,
): Promise<LoadedCatalogue> {
  const release = await readRelease(inputPath);
  await storeRelease(ownerDb, release);
  return { name: release.name, occupationCount: release.occupations.length };
}

export async function getLoadedCatalogue(ownerDb: OwnerDb): Promise<LoadedCatalogue | undefined> {
  const [catalogue] = await ownerDb
    .select({ name: catalogueReleases.name, occupationCount: count() })
    .from(catalogueReleases)
    .innerJoin(occupations, eq(occupations.releaseId, catalogueReleases.id))
    .groupBy(catalogueReleases.id)
    .orderBy(desc(catalogueReleases.sequenceNumber))
    .limit(1);
  return catalogue;
}
