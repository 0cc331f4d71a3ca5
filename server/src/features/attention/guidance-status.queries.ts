import type { GuidanceStatus } from "@waymark/contract/attention";
import { and, eq, lte, ne, sql } from "drizzle-orm";

import { cases, meetings } from "../../db/schema/cases";
import { type Actor, db } from "../../db/scope";
import { listActiveSetAsides } from "./set-asides.queries";

const meetingGapQuery = db
  .select({
    studentId: meetings.studentId,
    dayCount: sql<number>`${sql.placeholder("today")}::date
      - (max(${meetings.at}) at time zone ${sql.placeholder("timeZone")})::date`,
  })
  .from(meetings)
  .where(
    and(
      eq(meetings.schoolId, sql.placeholder("schoolId")),
      lte(meetings.at, sql.placeholder("now")),
    ),
  )
  .groupBy(meetings.studentId)
  .prepare("meeting_gaps");

const currentCaseQuery = db
  .select({ studentId: cases.studentId, id: cases.id })
  .from(cases)
  .where(and(eq(cases.schoolId, sql.placeholder("schoolId")), ne(cases.status, sql`'closed'`)))
  .prepare("current_case_ids");

/** Loads what the guidance unit has done for the school's students, and returns a lookup by id. */
export async function loadGuidanceStatuses(
  actor: Actor,
  now: Date,
): Promise<(studentId: string) => GuidanceStatus> {
  const { schoolId, today, timeZone } = actor;
  const [meetingGaps, currentCases, setAsides] = await Promise.all([
    meetingGapQuery.execute({ schoolId, today, timeZone, now }),
    currentCaseQuery.execute({ schoolId }),
    listActiveSetAsides(actor),
  ]);
  const gapsByStudent = new Map(meetingGaps.map((gap) => [gap.studentId, gap.dayCount]));
  const caseIdsByStudent = new Map(currentCases.map(({ studentId, id }) => [studentId, id]));
  const setAsidesByStudent = new Map(
    setAsides.map(({ studentId, until }) => [studentId, { until }]),
  );
  return (studentId) => ({
    daysSinceMeeting: gapsByStudent.get(studentId) ?? null,
    caseId: caseIdsByStudent.get(studentId) ?? null,
    setAside: setAsidesByStudent.get(studentId) ?? null,
  });
}
