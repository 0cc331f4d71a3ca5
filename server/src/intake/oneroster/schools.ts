import type { OwnerDb } from "../../db/connect";
import { schools } from "../../db/schema/people";
import { createFileError } from "../problems";
import { foldName } from "../read/names";
import type { SourceRow, Table } from "../read/table";
import { readLiveRows } from "./export-files";

/** What OneRoster lacks. Each applies to every school in the export, and a new one needs all. */
export interface SchoolOptions {
  agreementEnds?: string;
  timeZone?: string;
  country?: string;
  contactEmail?: string;
}

export const SCHOOL_OPTION_FLAGS = {
  agreement_ends: "--agreement-ends",
  time_zone: "--time-zone",
  country: "--country",
  contact_email: "--contact-email",
};

export async function mapSchools(
  orgs: Table,
  ownerDb: OwnerDb,
  options: SchoolOptions,
): Promise<SourceRow[]> {
  const storedSchools = await ownerDb.select({ platformId: schools.platformId }).from(schools);
  const storedIds = new Set(storedSchools.map(({ platformId }) => platformId));
  const optionCells: SourceRow["cells"] = {
    agreement_ends: options.agreementEnds,
    time_zone: options.timeZone,
    country: options.country,
    contact_email: options.contactEmail,
  };
  const missingFlags = Object.entries(SCHOOL_OPTION_FLAGS)
    .filter(([column]) => !optionCells[column])
    .map(([, flag]) => flag);

  const rows: SourceRow[] = [];
  for await (const { rowNumber, cells } of readLiveRows(orgs)) {
    const { sourcedId = "", name, type = "" } = cells;
    if (foldName(type) !== "school") continue;
    const isNew = !storedIds.has(sourcedId);
    if (isNew && missingFlags.length > 0) {
      throw createFileError(
        orgs.fileName,
        `the new school "${sourcedId}" needs details that OneRoster lacks. Add ${missingFlags.join(", ")}`,
        rowNumber,
      );
    }
    // A blank `active` keeps the stored value, so an export never reactivates a school.
    rows.push({
      rowNumber,
      cells: { school_id: sourcedId, name, active: isNew ? "true" : "", ...optionCells },
    });
  }
  if (rows.length === 0) throw createFileError(orgs.fileName, 'no org has the type "school"');
  return rows;
}
