import { findRiskFlags, getRiskBand, type RiskSnapshot } from "@waymark/contract/risk";
import type { StudentWithRisk } from "@waymark/contract/students";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { riskSnapshots, riskSummaries } from "../../db/schema/results";
import { type Actor, db } from "../../db/scope";
import { isCurrentStudentOf, studentColumns } from "./students.queries";

// One JSON value is parsed natively, which is faster than decoding each field of each row.
const riskHistoryQuery = db
  .select({
    snapshots: sql<Omit<RiskSnapshot, "band">[] | null>`json_agg(json_build_object(
      'date', date, 'index', index,
      'inputs', json_build_object('attendance', attendance, 'gradeAvg', grade_avg, 'selAvg', sel_avg)
    ) order by date)`,
  })
  .from(riskSnapshots)
  .where(eq(riskSnapshots.studentId, sql.placeholder("studentId")))
  .prepare("risk_history");

/** Oldest first. */
export async function listRiskHistory(studentId: string): Promise<RiskSnapshot[]> {
  const [history] = await riskHistoryQuery.execute({ studentId });
  return (history?.snapshots ?? []).map(({ date, index, inputs }) => ({
    date,
    index,
    band: getRiskBand(index),
    inputs,
  }));
}

/** The actor's current students with their latest index and flags, narrowed by `condition`. */
export async function listStudentsWithRisk(
  actor: Actor,
  condition?: SQL,
): Promise<StudentWithRisk[]> {
  const rows = await db
    .select({
      ...studentColumns,
      classId: studentProfiles.classId,
      gradeLevel: studentProfiles.gradeLevel,
      recent: riskSummaries.recent,
    })
    .from(studentProfiles)
    .innerJoin(users, eq(users.id, studentProfiles.userId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .leftJoin(
      riskSummaries,
      and(
        eq(riskSummaries.studentId, studentProfiles.userId),
        eq(riskSummaries.schoolId, actor.schoolId),
      ),
    )
    .where(and(isCurrentStudentOf(actor.role, actor.schoolId), condition));

  return rows.map(({ id, displayName, className, classId, gradeLevel, recent }) => {
    const [current, previous] = recent ?? [];
    const index = current?.index ?? null;
    const previousIndex = previous?.index ?? null;
    return {
      id,
      displayName,
      className,
      classId,
      gradeLevel,
      index,
      band: getRiskBand(index),
      indexChange: index === null || previousIndex === null ? null : index - previousIndex,
      flags: current ? findRiskFlags(current, previous, actor.passMarkPercent) : [],
    };
  });
}
