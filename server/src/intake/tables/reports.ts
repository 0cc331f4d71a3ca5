import { MAX_DOCUMENT_LENGTH } from "@waymark/contract/common";
import type { ClientBase } from "pg";

import type { TableProblem } from "../problems";
import { createTextParser, parseShortText } from "../validate/cells";
import { STUDENT_COLUMNS } from "../validate/columns";
import { parseTimestamp } from "../validate/dates";
import { readStudent } from "../validate/references";
import { readRequired } from "../validate/row";
import { defineTable } from "./table-definition";

const parseBody = createTextParser(MAX_DOCUMENT_LENGTH);

async function findOtherSchoolsReports(client: ClientBase): Promise<TableProblem[]> {
  const { rows } = await client.query<{ rowNumber: number }>(`
    select row_number as "rowNumber" from staged join reports as stored using (platform_id)
    where stored.school_id <> staged.school_id order by 1`);
  const cause = "a report at another school has this id. Use a new id";
  return rows.map(({ rowNumber }) => ({ rowNumber, column: "report_id", cause }));
}

export const reportsTable = defineTable({
  columns: { anyOf: STUDENT_COLUMNS, required: ["report_id", "title", "body", "created_at"] },
  dateColumn: "created_at",
  stagedColumns: {
    platform_id: "text",
    student_id: "uuid",
    school_id: "uuid",
    title: "text",
    body: "text",
    status: "report_status",
    created_at: "timestamptz(3)",
  },
  validateRow(row, { roster, dateOrder }) {
    const student = readStudent(row, roster);
    const { timeZone } = roster.getSchoolOf(student);
    return {
      platform_id: readRequired(row, "report_id", parseShortText),
      student_id: student.id,
      school_id: student.schoolId,
      title: readRequired(row, "title", parseShortText),
      body: readRequired(row, "body", parseBody),
      status: "final",
      created_at: readRequired(row, "created_at", (text) =>
        parseTimestamp(text, dateOrder, timeZone),
      ),
    };
  },
  findProblems: findOtherSchoolsReports,
  merge: {
    target: "reports",
    keyColumns: ["platform_id"],
    valueColumns: ["student_id", "school_id", "title", "body", "status", "created_at"],
  },
});
