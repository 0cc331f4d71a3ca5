import { MAX_DOCUMENT_LENGTH } from "@waymark/contract/common";

import { createTextParser, parseShortText, parseTimestamp } from "../validate/cells";
import { readRequired } from "../validate/row";
import { defineTable } from "./table-definition";

export const reportsTable = defineTable({
  stagedColumns: {
    platform_id: "text",
    student_id: "uuid",
    school_id: "uuid",
    title: "text",
    body: "text",
    status: "report_status",
    created_at: "timestamptz(3)",
  },
  validateRow(row, { roster }) {
    const student = roster.readStudent(row);
    const { timeZone } = roster.getSchoolOf(student);
    return {
      platform_id: readRequired(row, "report_id", parseShortText),
      student_id: student.id,
      school_id: student.schoolId,
      title: readRequired(row, "title", parseShortText),
      body: readRequired(row, "body", createTextParser(MAX_DOCUMENT_LENGTH)),
      status: "final",
      created_at: readRequired(row, "created_at", (text) => parseTimestamp(text, timeZone)),
    };
  },
  merge: {
    target: "reports",
    keyColumns: ["platform_id"],
    valueColumns: ["student_id", "school_id", "title", "body", "status", "created_at"],
  },
});
