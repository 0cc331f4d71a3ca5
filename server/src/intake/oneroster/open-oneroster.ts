import type { OwnerDb } from "../../db/connect";
import type { Problem } from "../problems";
import type { InputFile } from "../read/input-files";
import type { SourceRow, Table } from "../read/table";
import type { SourceTable, TableKind } from "../source";
import { type AccountPlan, planAccounts } from "./accounts";
import { mapEnrolments } from "./enrolments";
import { isLive, openExportFiles } from "./export-files";
import { createPersonIdResolver, type PersonIdResolver } from "./person-ids";
import { mapSchools, SCHOOL_OPTION_FLAGS, type SchoolOptions } from "./schools";
import { readUsers } from "./users";

const MAX_LISTED_USER_COUNT = 10;

const COLUMN_LABELS: Partial<Record<TableKind, Record<string, string>>> = {
  schools: { school_id: "sourcedId", ...SCHOOL_OPTION_FLAGS },
  classes: { class_id: "sourcedId", school_id: "schoolSourcedId", name: "title" },
  people: {
    person_id: "sourcedId",
    display_name: "givenName",
    phone: "sms or phone",
    birth_year: "birthDate (in demographics.csv)",
  },
};

export interface OneRosterOptions {
  /** Stored schools need no options, and stored people keep their ids. */
  ownerDb: OwnerDb;
  /** `YYYY-MM-DD`. */
  today: string;
  school: SchoolOptions;
  /** The `sourcedId` of each member of staff who is a counsellor. */
  counsellorIds: string[];
}

function createMappedTable(kind: TableKind, { fileName }: Table, rows: SourceRow[]): SourceTable {
  const columns = Object.keys(rows[0]?.cells ?? {});
  return { kind, fileName, columns, columnLabels: COLUMN_LABELS[kind], readBatches: () => [rows] };
}

async function readClasses(classes: Table | undefined): Promise<Map<string, SourceRow>> {
  const classesById = new Map<string, SourceRow>();
  for await (const rows of classes?.readBatches() ?? []) {
    for (const row of rows) classesById.set(row.cells.sourcedId ?? "", row);
  }
  return classesById;
}

function mapClasses(classesById: Map<string, SourceRow>): SourceRow[] {
  return [...classesById.values()].filter(isLive).map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: { class_id: cells.sourcedId, school_id: cells.schoolSourcedId, name: cells.title },
  }));
}

function mapPeople({ accountsByUserId }: AccountPlan, getPersonId: PersonIdResolver): SourceRow[] {
  return [...accountsByUserId.values()].flat().map((account) => {
    const { rowNumber, displayName, email, phone, grade = "", birthYear } = account.user;
    return {
      rowNumber,
      cells: {
        person_id: getPersonId(account),
        school_id: account.schoolId,
        role: account.role,
        display_name: displayName,
        email,
        phone,
        // Codes such as UG (ungraded) name no level.
        grade_level: /^\d+$/.test(grade) ? grade : "",
        birth_year: birthYear,
      },
    };
  });
}

function mapParentLinks({ links }: AccountPlan, getPersonId: PersonIdResolver): SourceRow[] {
  // A link may be listed on the guardian, on the student or on both.
  const rowsByLink = new Map<string, SourceRow>();
  for (const { parent, student } of links) {
    const cells = { parent_id: getPersonId(parent), student_id: getPersonId(student) };
    rowsByLink.set(JSON.stringify(cells), { rowNumber: parent.user.rowNumber, cells });
  }
  return [...rowsByLink.values()];
}

function describeOmittedUsers({ fileName }: Table, { accountsByUserId }: AccountPlan): Problem[] {
  const userIds = [...accountsByUserId]
    .filter(([, accounts]) => accounts.length === 0)
    .map(([userId]) => userId);
  if (userIds.length === 0) return [];
  const cause =
    `users not imported: ${userIds.length}, such as ${userIds.slice(0, MAX_LISTED_USER_COUNT).join(", ")}. ` +
    "Only a school's enabled teachers, counsellors, students in grades 5–12 and their guardians get accounts";
  return [{ fileName, cause }];
}

/** Maps a OneRoster 1.1 or 1.2 bulk export onto Waymark's roster tables. */
export async function openOneRoster(
  files: InputFile[],
  { ownerDb, today, school, counsellorIds }: OneRosterOptions,
) {
  const exportFiles = await openExportFiles(files);
  const { orgs, users, classes, enrollments } = exportFiles;
  const schoolRows = await mapSchools(orgs, ownerDb, school);
  const schoolIds = new Set(schoolRows.map(({ cells }) => cells.school_id ?? ""));
  const plan = planAccounts(await readUsers(exportFiles, today), schoolIds, counsellorIds);
  const getPersonId = await createPersonIdResolver(ownerDb, plan.accountsByUserId);
  const classesById = await readClasses(classes);

  const tables = [
    createMappedTable("schools", orgs, schoolRows),
    createMappedTable("people", users, mapPeople(plan, getPersonId)),
    createMappedTable("parent_links", users, mapParentLinks(plan, getPersonId)),
  ];
  if (classes) tables.push(createMappedTable("classes", classes, mapClasses(classesById)));
  if (enrollments) {
    tables.push(await mapEnrolments(enrollments, { ...plan, classesById, getPersonId }, today));
  }
  return { tables, warnings: describeOmittedUsers(users, plan) };
}
