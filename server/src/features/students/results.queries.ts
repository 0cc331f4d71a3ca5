import type { TestResult } from "@waymark/contract/results";
import { desc, eq, sql } from "drizzle-orm";

import { testResults } from "../../db/schema/results";
import { db } from "../../db/scope";

const resultListQuery = db
  .select({
    id: testResults.id,
    studentId: testResults.studentId,
    kind: testResults.kind,
    takenAt: testResults.takenAt,
    scores: testResults.scores,
  })
  .from(testResults)
  .where(eq(testResults.studentId, sql.placeholder("studentId")))
  .orderBy(desc(testResults.takenAt), testResults.kind)
  .prepare("result_list");

/** Newest first. */
export function listResults(studentId: string): Promise<TestResult[]> {
  return resultListQuery.execute({ studentId });
}
