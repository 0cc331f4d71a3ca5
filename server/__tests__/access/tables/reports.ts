import { reports } from "../../../src/db/schema/reports";
import { insertImportedReport } from "../../support/fixtures";
import { createPerStudentSeeder } from "../seed-per-student";
import { expectSelectOnly, VISIBLE_STUDENTS } from "../student-visibility";

export const importedReportsEntry = {
  table: reports,
  keyExpression: "student_id",
  updateColumn: "body",
  seedRows: createPerStudentSeeder(insertImportedReport),
  expected: expectSelectOnly((actor) => VISIBLE_STUDENTS[actor]),
};
