import {
  findRiskFlags,
  getRiskBand,
  type RiskInputs,
  type RiskSnapshot,
} from "@waymark/contract/risk";
import type { StudentWithRisk } from "@waymark/contract/students";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { riskSnapshots } from "../../db/schema/results";
import { type Actor, db } from "../../db/scope";
import { studentColumns } from "./students.queries";

const riskHistoryQuery = db
  .select({
    date: riskSnapshots.date,
    index: riskSnapshots.index,
    attendance: riskSnapshots.attendance,
    gradeAvg: riskSnapshots.gradeAvg,
    selAvg: riskSnapshots.selAvg,
  })
  .from(riskSnapshots)
  .where(eq(riskSnapshots.studentId, sql.placeholder("studentId")))
  .orderBy(riskSnapshots.date)
  .prepare("risk_history");

/** Oldest first. */
export async function listRiskHistory(studentId: string): Promise<RiskSnapshot[]> {
  const rows = await riskHistoryQuery.execute({ studentId });
  return rows.map(({ date, index, attendance, gradeAvg, selAvg }) => ({
    date,
    index,
    band: getRiskBand(index),
    inputs: { attendance, gradeAvg, selAvg },
  }));
}

const latestTwoSnapshots = sql<(RiskInputs & { index: number | null })[]>`array_to_json(array(
  select json_build_object('index', index, 'attendance', attendance, 'gradeAvg', grade_avg, 'selAvg', sel_avg)
  from ${riskSnapshots} where student_id = ${studentProfiles.userId} order by date desc limit 2
))`;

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
      snapshots: latestTwoSnapshots,
    })
    .from(studentProfiles)
    .innerJoin(users, eq(users.id, studentProfiles.userId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .where(
      and(
        eq(studentProfiles.schoolId, actor.schoolId),
        eq(users.schoolId, actor.schoolId),
        eq(users.active, true),
        condition,
      ),
    );

  return rows.map(({ snapshots: [current, previous], ...student }) => {
    const index = current?.index ?? null;
    const previousIndex = previous?.index ?? null;
    return {
      ...student,
      index,
      band: getRiskBand(index),
      indexChange: index === null || previousIndex === null ? null : index - previousIndex,
      flags: current ? findRiskFlags(current, previous, actor.passMarkPercent) : [],
    };
  });
}
