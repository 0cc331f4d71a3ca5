import { riskSnapshots, riskSummaries, testResults } from "../../../src/db/schema/results";
import { insertSnapshot, insertTestResult } from "../../support/fixtures";
import { createPerStudentSeeder } from "../seed-per-student";
import { expectSelectOnly, VISIBLE_STUDENTS } from "../student-visibility";

export const testResultsEntry = {
  table: testResults,
  keyExpression: "student_id",
  updateColumn: "scores",
  seedRows: createPerStudentSeeder(insertTestResult),
  expected: expectSelectOnly((actor) => VISIBLE_STUDENTS[actor]),
};

export const riskSnapshotsEntry = {
  ...testResultsEntry,
  table: riskSnapshots,
  updateColumn: "attendance",
  seedRows: createPerStudentSeeder(insertSnapshot),
};

export const riskSummariesEntry = {
  ...riskSnapshotsEntry,
  table: riskSummaries,
  updateColumn: "dates",
};
