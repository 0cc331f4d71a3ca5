import type { Role } from "@waymark/contract/common";

import type { SourceRow } from "../read/table";
import { parseShortText } from "./cells";
import type { Roster, RosterEntry, RosterPerson, RosterSchool } from "./roster";
import { CellError, readRequired, SkippedRow } from "./row";

function readReference<Entry>(
  row: SourceRow,
  column: string,
  entries: Map<string, Entry>,
  { rejectedIds }: Roster,
): Entry {
  return readRequired(row, column, (text) => {
    const entry = entries.get(text) ?? entries.get(parseShortText(text));
    if (entry) return entry;
    if (rejectedIds.has(text)) throw new SkippedRow();
    throw new CellError(`there is no ${column.replace("_id", "")} with the id "${text}"`);
  });
}

export function readSchool(row: SourceRow, roster: Roster): RosterSchool {
  return readReference(row, "school_id", roster.schools, roster);
}

export function readClass(row: SourceRow, roster: Roster): RosterEntry {
  return readReference(row, "class_id", roster.classes, roster);
}

function requireRole(person: RosterPerson, roles: Role[], column: string): RosterPerson {
  if (person.isDeleted) throw new SkippedRow();
  if (roles.includes(person.role)) return person;
  throw new CellError(
    `"${person.platformId}" is a ${person.role}, not a ${roles.join(" or ")}`,
    column,
  );
}

export function readPerson(
  row: SourceRow,
  roster: Roster,
  column: string,
  roles: Role[],
): RosterPerson {
  return requireRole(readReference(row, column, roster.people, roster), roles, column);
}

/** Score files name a student by `student_id`, by `privacy_code`, or by both if they agree. */
export function readStudent(row: SourceRow, roster: Roster): RosterPerson {
  if (!row.cells.privacy_code) return readPerson(row, roster, "student_id", ["student"]);

  const codeHash = readRequired(row, "privacy_code", roster.parseCodeHash);
  const isRetired = roster.retiredCodeHashes.has(codeHash);
  if (row.cells.student_id) {
    const student = readPerson(row, roster, "student_id", ["student"]);
    if (isRetired || student.codeHash === codeHash) return student;
    throw new CellError(`this is not the code of "${student.platformId}"`, "privacy_code");
  }

  const holder = roster.peopleByCodeHash.get(codeHash);
  if (holder) return requireRole(holder, ["student"], "privacy_code");
  throw new CellError(
    isRetired
      ? "this code was reissued. Use the new code or student_id"
      : "nobody has this privacy code",
    "privacy_code",
  );
}

export function assertSameSchool(first: RosterEntry, second: RosterEntry, column: string): void {
  if (first.schoolId !== second.schoolId) {
    throw new CellError(
      `"${first.platformId}" and "${second.platformId}" are at different schools`,
      column,
    );
  }
}

/** Records stay with the school that made them, so an id cannot move to another school. */
export function assertSchoolUnchanged(stored: RosterEntry | undefined, school: RosterSchool): void {
  if (stored && stored.schoolId !== school.id) {
    throw new CellError(
      `"${stored.platformId}" belongs to another school. Use a new id at this one`,
      "school_id",
    );
  }
}
