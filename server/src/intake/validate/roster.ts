import type { Role } from "@waymark/contract/common";
import type { CountryCode } from "libphonenumber-js";
import type { ClientBase } from "pg";

import type { Hasher } from "../../hasher";
import type { SourceRow } from "../read/table";
import { parsePrivacyCode, parseShortText } from "./cells";
import { CellError, type CellParser } from "./row";

export interface RosterSchool {
  id: string;
  platformId: string;
  timeZone: string;
  country: CountryCode;
  gradeScale: number;
  passMark: number | null;
}

/** A class or a person. */
export interface RosterEntry {
  id: string;
  platformId: string;
  schoolId: string;
}

export interface RosterPerson extends RosterEntry {
  role: Role;
  codeHash: string;
  isDeleted: boolean;
}

/** Lists the keys in `columns` that are not loaded. Invalid cells are left to row validation. */
function listMissingKeys(
  rows: SourceRow[],
  columns: string[],
  parseKey: CellParser<string>,
  loaded: Map<string, unknown>,
): string[] {
  const texts = new Set<string | undefined>();
  for (const { cells } of rows) for (const column of columns) texts.add(cells[column]);
  const keys = [...texts].flatMap((text) => {
    try {
      return text ? [parseKey(text)] : [];
    } catch (error) {
      if (error instanceof CellError) return [];
      throw error;
    }
  });
  return keys.filter((key) => !loaded.has(key));
}

/**
 * The schools, classes and people that rows refer to, by platform id. Classes and people are loaded
 * as rows name them, so an import's cost follows its own size and not the database's.
 */
export class Roster {
  readonly schools = new Map<string, RosterSchool>();
  readonly classes = new Map<string, RosterEntry>();
  readonly people = new Map<string, RosterPerson>();
  readonly peopleByCodeHash = new Map<string, RosterPerson>();
  /** Codes that an operator has replaced, and that must not come back. */
  readonly retiredCodeHashes = new Set<string>();
  /** Ids whose own rows were rejected. Rows that refer to them would only repeat that problem. */
  readonly rejectedIds = new Set<string>();
  private readonly schoolsById = new Map<string, RosterSchool>();
  private readonly hashesByCode = new Map<string, string>();

  constructor(
    private readonly client: ClientBase,
    readonly hasher: Hasher,
  ) {}

  /** Memoised, because a score file repeats each code. */
  readonly parseCodeHash: CellParser<string> = (text) => {
    const codeHash =
      this.hashesByCode.get(text) ?? this.hasher.hashPrivacyCode(parsePrivacyCode(text));
    this.hashesByCode.set(text, codeHash);
    return codeHash;
  };

  async loadSchools(): Promise<void> {
    const { rows } = await this.client.query<RosterSchool>(`
      select id, platform_id as "platformId", time_zone as "timeZone", country,
        grade_scale::float as "gradeScale", pass_mark::float as "passMark"
      from schools`);
    for (const school of rows) {
      this.schools.set(school.platformId, school);
      this.schoolsById.set(school.id, school);
    }
  }

  async loadReferences(rows: SourceRow[]): Promise<void> {
    const personColumns = ["person_id", "student_id", "parent_id"];
    const classIds = listMissingKeys(rows, ["class_id"], parseShortText, this.classes);
    const personIds = listMissingKeys(rows, personColumns, parseShortText, this.people);
    const codeHashes = listMissingKeys(
      rows,
      ["privacy_code"],
      this.parseCodeHash,
      this.peopleByCodeHash,
    );
    if (classIds.length > 0) await this.loadClasses(classIds);
    if (personIds.length > 0) await this.loadPeople("platform_id", personIds);
    if (codeHashes.length > 0) {
      await this.loadPeople("privacy_code_hash", codeHashes);
      await this.loadRetiredCodes(codeHashes);
    }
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

  private async loadClasses(platformIds: string[]): Promise<void> {
    const { rows } = await this.client.query<RosterEntry>(
      `select id, platform_id as "platformId", school_id as "schoolId"
      from classes where platform_id = any ($1)`,
      [platformIds],
    );
    for (const schoolClass of rows) this.classes.set(schoolClass.platformId, schoolClass);
  }

  private async loadPeople(
    keyColumn: "platform_id" | "privacy_code_hash",
    keys: string[],
  ): Promise<void> {
    const { rows } = await this.client.query<RosterPerson>(
      `select id, platform_id as "platformId", school_id as "schoolId", role,
        privacy_code_hash as "codeHash", deletion_status = 'done' as "isDeleted"
      from users where ${keyColumn} = any ($1)`,
      [keys],
    );
    for (const person of rows) this.addPerson(person);
  }

  private async loadRetiredCodes(codeHashes: string[]): Promise<void> {
    const { rows } = await this.client.query<{ codeHash: string }>(
      `select code_hash as "codeHash" from retired_codes where code_hash = any ($1)`,
      [codeHashes],
    );
    for (const { codeHash } of rows) this.retiredCodeHashes.add(codeHash);
  }
}
