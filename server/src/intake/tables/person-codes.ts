import { generatePrivacyCode } from "../../privacy-code";
import type { SourceRow } from "../read/table";
import type { Roster } from "../validate/roster";
import { CellError, readOptional, SkippedRow } from "../validate/row";
import type { ImportContext, IssuedCode } from "./table-definition";

/** Returns the hash of the row's code, or null if it is blank or retired. Skips a deleted person. */
export function readCodeHash(row: SourceRow, platformId: string, roster: Roster): string | null {
  if (roster.people.get(platformId)?.isDeleted) throw new SkippedRow();
  const codeHash = readOptional(row, "privacy_code", roster.parseCodeHash);
  if (!codeHash || roster.retiredCodeHashes.has(codeHash)) return null;

  const holder = roster.peopleByCodeHash.get(codeHash);
  if (holder?.isDeleted && !roster.people.has(platformId)) {
    // A deleted person under a new id. Rows that use the new id are skipped too.
    roster.addPerson({ ...holder, platformId });
    throw new SkippedRow();
  }
  if (holder && holder.platformId !== platformId) {
    throw new CellError(`"${holder.platformId}" already has this code`, "privacy_code");
  }
  return codeHash;
}

/** Returns the new code's hash. */
export function issueCode(
  person: Omit<IssuedCode, "privacyCode">,
  { roster, issuedCodes }: ImportContext,
): string {
  const privacyCode = generatePrivacyCode();
  issuedCodes.push({ privacyCode, ...person });
  return roster.hasher.hashPrivacyCode(privacyCode);
}
