import type { CatalogueSource } from "@waymark/contract/careers";
import { DEFAULT_LOCALE, type Locale } from "@waymark/contract/locale";
import { desc, eq, getTableColumns } from "drizzle-orm";

import { catalogueReleases, occupations, type Translations } from "../../db/schema/careers";
import { db } from "../../db/scope";
import { addProfiles, type OccupationProfile } from "./matching";

type Release = typeof catalogueReleases.$inferSelect;

export type Occupation = typeof occupations.$inferSelect & OccupationProfile & { release: Release };

export interface Catalogue {
  release: Release;
  currentOccupations: Occupation[];
  /** Listed only by earlier releases. */
  retiredOccupations: Occupation[];
}

const currentReleaseQuery = db
  .select({ id: catalogueReleases.id })
  .from(catalogueReleases)
  .orderBy(desc(catalogueReleases.sequenceNumber))
  .limit(1)
  .prepare("current_catalogue_release");

/** Public data, so every request of this process shares it. */
let cachedCatalogue: Catalogue | undefined;

async function readCatalogue(): Promise<Catalogue | undefined> {
  // One statement reads one snapshot, even while an import commits.
  const rows = await db
    .select({ ...getTableColumns(occupations), release: catalogueReleases })
    .from(occupations)
    .innerJoin(catalogueReleases, eq(catalogueReleases.id, occupations.releaseId))
    .orderBy(desc(catalogueReleases.sequenceNumber), occupations.code);
  const release = rows[0]?.release;
  if (!release) return undefined;
  return {
    release,
    currentOccupations: addProfiles(rows.filter((row) => row.releaseId === release.id)),
    retiredOccupations: addProfiles(rows.filter((row) => row.releaseId !== release.id)),
  };
}

/** Checks the release on every call, so each server sees an import as soon as it commits. */
export async function getCatalogue(): Promise<Catalogue | undefined> {
  const [currentRelease] = await currentReleaseQuery.execute();
  if (currentRelease?.id !== cachedCatalogue?.release.id) cachedCatalogue = await readCatalogue();
  return cachedCatalogue;
}

/** Falls back to the default locale, then to whichever the agency published. */
export function pickTranslation<Value>(translations: Translations<Value>, locale: Locale) {
  return translations[locale] ?? translations[DEFAULT_LOCALE] ?? Object.values(translations)[0];
}

export function describeSource({ name, credit }: Release, locale: Locale): CatalogueSource {
  return { name, credit: pickTranslation(credit, locale) ?? "" };
}
