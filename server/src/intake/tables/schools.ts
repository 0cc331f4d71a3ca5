import { MAX_NOTE_LENGTH } from "@waymark/contract/common";
import type { ClientBase } from "pg";

import type { TableProblem } from "../problems";
import * as cells from "../validate/cells";
import { parseDate } from "../validate/dates";
import { CellError, readOptional, readRequired } from "../validate/row";
import { defineTable } from "./table-definition";

const DEFAULT_GRADE_SCALE = 100;
const MAX_GRADE_SCALE = 999;

const parseGradeScale = cells.createNumberParser(2, MAX_GRADE_SCALE);
const parsePassMark = cells.createNumberParser(0, MAX_GRADE_SCALE);

/** Requests convert times in SQL, so PostgreSQL must know each zone as well as Node does. */
async function findUnknownTimeZones(client: ClientBase): Promise<TableProblem[]> {
  const { rows } = await client.query<{ rowNumber: number; timeZone: string }>(`
    select row_number as "rowNumber", time_zone as "timeZone" from staged
    where lower(time_zone) not in (select lower(name) from pg_timezone_names) order by 1`);
  return rows.map(({ rowNumber, timeZone }) => ({
    rowNumber,
    column: "time_zone",
    cause: `the database has no time zone "${timeZone}". Use a name such as Europe/Istanbul`,
  }));
}

export const schoolsTable = defineTable({
  columns: {
    required: [
      "school_id",
      "name",
      "active",
      "agreement_ends",
      "time_zone",
      "country",
      "contact_email",
    ],
    optional: ["grade_scale", "pass_mark", "urgent_help"],
  },
  idColumn: "school_id",
  dateColumn: "agreement_ends",
  stagedColumns: {
    platform_id: "text",
    name: "text",
    active: "boolean",
    agreement_ends: "date",
    time_zone: "text",
    country: "text",
    contact_email: "text",
    grade_scale: "numeric",
    pass_mark: "numeric",
    urgent_help: "text",
  },
  validateRow(row, { roster, dateOrder }) {
    const platformId = readRequired(row, "school_id", cells.parseShortText);
    const stored = roster.schools.get(platformId);
    const gradeScale =
      readOptional(row, "grade_scale", parseGradeScale) ??
      stored?.gradeScale ??
      DEFAULT_GRADE_SCALE;
    const passMark =
      readOptional(row, "pass_mark", gradeScale === 100 ? cells.parseScore : parsePassMark) ??
      stored?.passMark ??
      null;
    if (passMark !== null && passMark > gradeScale) {
      throw new CellError(
        `the pass mark ${passMark} is above the grade_scale of ${gradeScale}`,
        "pass_mark",
      );
    }
    const readDetail = stored ? readOptional : readRequired;
    return {
      platform_id: platformId,
      name: readRequired(row, "name", cells.parseShortText),
      active: readDetail(row, "active", cells.parseBoolean),
      agreement_ends: readDetail(row, "agreement_ends", (text) => parseDate(text, dateOrder)),
      time_zone: readDetail(row, "time_zone", cells.parseTimeZone),
      country: readDetail(row, "country", cells.parseCountry),
      contact_email: readDetail(row, "contact_email", cells.parseEmail),
      grade_scale: gradeScale,
      pass_mark: passMark,
      urgent_help: readOptional(row, "urgent_help", cells.createTextParser(MAX_NOTE_LENGTH)),
    };
  },
  findProblems: findUnknownTimeZones,
  merge: {
    target: "schools",
    keyColumns: ["platform_id"],
    valueColumns: [
      "name",
      "active",
      "agreement_ends",
      "time_zone",
      "country",
      "contact_email",
      "grade_scale",
      "pass_mark",
      "urgent_help",
    ],
  },
  updateDependants: ({ roster }) => roster.loadSchools(),
});
