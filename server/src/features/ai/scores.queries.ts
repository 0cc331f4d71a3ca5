import type { Scores, TestKind } from "@waymark/contract/results";
import { desc, eq, sql } from "drizzle-orm";

import { studentProfiles } from "../../db/schema/people";
import { riskSnapshots, testResults } from "../../db/schema/results";
import { db } from "../../db/scope";

export interface StudentScores {
  studentId: string;
  /** Unfiltered: it can hold imported column names. Null is unknown. */
  scores: Record<string, number | null>;
}

const selectLatestScores = (kind: TestKind) => sql<Scores | null>`(
  select scores from ${testResults}
  where student_id = ${studentProfiles.userId} and kind = ${kind} order by taken_at desc limit 1
)`;

const latestSnapshot = db
  .select({
    attendance: riskSnapshots.attendance,
    gradeAvg: riskSnapshots.gradeAvg,
    index: riskSnapshots.index,
  })
  .from(riskSnapshots)
  .where(eq(riskSnapshots.studentId, studentProfiles.userId))
  .orderBy(desc(riskSnapshots.date))
  .limit(1)
  .as("latest_snapshot");

const studentScoresQuery = db
  .select({
    studentId: studentProfiles.userId,
    personality: selectLatestScores("personality"),
    sel: selectLatestScores("sel"),
    attendance: latestSnapshot.attendance,
    grades: latestSnapshot.gradeAvg,
    risk: latestSnapshot.index,
  })
  .from(studentProfiles)
  .leftJoinLateral(latestSnapshot, sql`true`)
  .where(sql`${studentProfiles.userId} = any(${sql.placeholder("studentIds")})`)
  .prepare("student_scores");

/** The latest scores of each of `studentIds` that the actor may see, in no particular order. */
export async function listStudentScores(studentIds: string[]): Promise<StudentScores[]> {
  const rows = await studentScoresQuery.execute({ studentIds });
  return rows.map(({ studentId, personality, sel, ...academics }) => ({
    studentId,
    scores: { ...personality, ...sel, ...academics },
  }));
}
