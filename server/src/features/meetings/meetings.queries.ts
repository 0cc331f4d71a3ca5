import { and, desc, eq, type SQL, sql } from "drizzle-orm";

import { cases, meetings } from "../../db/schema/cases";
import { classes, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { authorUsers } from "../../db/user-aliases";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";

const LATEST_MEETING_COUNT = 3;

const summaryColumns = {
  id: meetings.id,
  studentId: meetings.studentId,
  studentName: users.displayName,
  className: sql<string | null>`(${db
    .select({ name: classes.name })
    .from(studentProfiles)
    .innerJoin(classes, eq(classes.id, studentProfiles.classId))
    .where(eq(studentProfiles.userId, meetings.studentId))})`,
  caseId: meetings.caseId,
  authorId: meetings.authorId,
  authorName: authorUsers.displayName,
  at: meetings.at,
  durationMinutes: meetings.durationMinutes,
  topic: meetings.topic,
  attendees: meetings.attendees,
};

const selectSummaries = () =>
  db
    .select(summaryColumns)
    .from(meetings)
    .innerJoin(users, eq(users.id, meetings.studentId))
    .innerJoin(authorUsers, eq(authorUsers.id, meetings.authorId));

const selectMeetings = (actor: Actor, condition: SQL) =>
  db
    .select({
      ...summaryColumns,
      notes: meetings.notes,
      version: meetings.version,
      canEdit: sql<boolean>`${meetings.authorId} = ${actor.id} and ${cases.status} is distinct from 'closed'`,
    })
    .from(meetings)
    .innerJoin(users, eq(users.id, meetings.studentId))
    .innerJoin(authorUsers, eq(authorUsers.id, meetings.authorId))
    .leftJoin(cases, eq(cases.id, meetings.caseId))
    .where(condition)
    .orderBy(desc(meetings.at));

export async function getMeeting(actor: Actor, meetingId: string) {
  return requireRow(await selectMeetings(actor, eq(meetings.id, meetingId)));
}

/** Newest first. */
export function listCaseMeetings(actor: Actor, caseId: string) {
  return selectMeetings(actor, eq(meetings.caseId, caseId));
}

export async function listStudentMeetings(studentId: string, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: meetings.at, idColumn: meetings.id, cursor });
  const rows = await selectSummaries()
    .where(and(eq(meetings.studentId, studentId), page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (meeting) => meeting.at);
}

export function listLatestMeetings(studentId: string) {
  return selectSummaries()
    .where(eq(meetings.studentId, studentId))
    .orderBy(desc(meetings.at))
    .limit(LATEST_MEETING_COUNT);
}

/** The actor's own meetings, earliest first. Both dates are inclusive, in the school's time zone. */
export function listMeetingsBetween(actor: Actor, fromDate: string, toDate: string) {
  return selectSummaries()
    .where(
      and(
        eq(meetings.authorId, actor.id),
        sql`${meetings.at} >= ${fromDate}::timestamp at time zone ${actor.timeZone}`,
        sql`${meetings.at} < (${toDate}::date + 1)::timestamp at time zone ${actor.timeZone}`,
      ),
    )
    .orderBy(meetings.at);
}
