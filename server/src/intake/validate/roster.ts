import type { Role } from "@waymark/contract/common";
import type { CountryCode } from "libphonenumber-js";
import type { ClientBase } from "pg";

import type { Hasher } from "../../hasher";
import type { SourceRow } from "../read/table";
import { parsePrivacyCode } from "./cells";
import { CellError, readRequired } from "./row";

export interface RosterSchool {
  id: string;
  platformId: string;
  timeZone: string;
  country: CountryCode;
  gradeScale: number;
  passMark: number | null;
}

export interface RosterClass {
  id: string;
  platformId: string;
  schoolId: string;
}

export interface RosterPerson extends RosterClass {
  role: Role;
  codeHash: string;
  isDeleted: boolean;
}

/** Leaves a row out without reporting a problem. */
export class SkippedRow extends Error {}

const indexBy = <Row>(rows: Row[], getKey: (row: Row) => string) =>
  new Map(rows.map((row) => [getKey(row), row]));

/** The schools, classes and people that rows may refer to, including those of this import. */
export class Roster {
  schools = new Map<string, RosterSchool>();
  classes = new Map<string, RosterClass>();
  people = new Map<string, RosterPerson>();
  peopleByCodeHash = new Map<string, RosterPerson>();
  /** Ids whose own rows were rejected. Rows that refer to them would only repeat that problem. */
  readonly rejectedIds = new Set<string>();
  private schoolsById = new Map<string, RosterSchool>();

  constructor(readonly hasher: Hasher) {}

  async loadSchools(client: ClientBase): Promise<void> {
    const { rows } = await client.query<RosterSchool>(`
      select id, platform_id as "platformId", time_zone as "timeZone", country,
        grade_scale::float as "gradeScale", pass_mark::float as "passMark"
      from schools`);
    this.schools = indexBy(rows, (school) => school.platformId);
    this.schoolsById = indexBy(rows, (school) => school.id);
  }

  async loadClasses(client: ClientBase): Promise<void> {
    const { rows } = await client.query<RosterClass>(
      `select id, platform_id as "platformId", school_id as "schoolId" from classes`,
    );
    this.classes = indexBy(rows, (schoolClass) => schoolClass.platformId);
  }

  async loadPeople(client: ClientBase): Promise<void> {
    const { rows } = await client.query<RosterPerson>(`
      select id, platform_id as "platformId", school_id as "schoolId", role,
        privacy_code_hash as "codeHash", deletion_status = 'done' as "isDeleted"
      from users`);
    for (const person of rows) this.addPerson(person);
  }

  addPerson(person: RosterPerson): void {
    this.people.set(person.platformId, person);
    this.peopleByCodeHash.set(person.codeHash, person);
  }

  getSchoolOf({ schoolId }: RosterPerson): RosterSchool {
    const school = this.schoolsById.get(schoolId);
    if (!school) throw new Error(`schoolId ${schoolId} is not loaded`);
    return school;
  }

  readSchool(row: SourceRow): RosterSchool {
    return this.readReference(row, "school_id", this.schools, "school");
  }

  readClass(row: SourceRow): RosterClass {
    return this.readReference(row, "class_id", this.classes, "class");
  }

  readPerson(row: SourceRow, column: string, roles: Role[]): RosterPerson {
    const person =
      column === "privacy_code"
        ? this.readCodeHolder(row)
        : this.readReference(row, column, this.people, "person");
    if (person.isDeleted) throw new SkippedRow();
    if (!roles.includes(person.role)) {
      throw new CellError(
        `"${person.platformId}" is a ${person.role}, not a ${roles.join(" or ")}`,
        column,
      );
    }
    return person;
  }

  /** Score files name a student by `student_id` or by `privacy_code`. */
  readStudent(row: SourceRow): RosterPerson {
    const column = row.cells.privacy_code && !row.cells.student_id ? "privacy_code" : "student_id";
    return this.readPerson(row, column, ["student"]);
  }

  private readCodeHolder(row: SourceRow): RosterPerson {
    const code = readRequired(row, "privacy_code", parsePrivacyCode);
    const person = this.peopleByCodeHash.get(this.hasher.hashPrivacyCode(code));
    if (!person) throw new CellError("nobody has this privacy code", "privacy_code");
    return person;
  }

  private readReference<Entry>(
    row: SourceRow,
    column: string,
    entries: Map<string, Entry>,
    noun: string,
  ): Entry {
    return readRequired(row, column, (platformId) => {
      const entry = entries.get(platformId);
      if (entry) return entry;
      throw this.rejectedIds.has(platformId)
        ? new SkippedRow()
        : new CellError(`there is no ${noun} with the id "${platformId}"`);
    });
  }
}

export function assertSameSchool(first: RosterClass, second: RosterClass, column: string): void {
  if (first.schoolId !== second.schoolId) {
    throw new CellError(
      `"${first.platformId}" and "${second.platformId}" are at different schools`,
      column,
    );
  }
}

/** Records stay with the school that made them, so an id cannot move to another school. */
export function assertSchoolUnchanged(stored: RosterClass | undefined, school: RosterSchool): void {
  if (stored && stored.schoolId !== school.id) {
    throw new CellError(
      `"${stored.platformId}" belongs to another school. Use a new id at this one`,
      "school_id",
    );
  }
}
