import type { RequestListQuery, RequestStatus } from "@waymark/contract/requests";
import { and, count, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { meetingRequests, requestAnswers } from "../../db/schema/requests";
import { type Actor, db } from "../../db/scope";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";
import { studentColumns } from "../students/students.queries";

const senders = alias(users, "senders");

const selectStatuses = (now: Date) => sql`list_request_statuses(${now.toISOString()}) as statuses`;
const isStatusOfRequest = sql`statuses.request_id = ${meetingRequests.id}`;

const VIEW_CONDITIONS = {
  waiting: sql`statuses.request_id is null`,
  answered: sql`statuses.request_id is not null`,
};

const selectRequests = (now: Date) =>
  db
    .select({
      id: meetingRequests.id,
      student: studentColumns,
      sender: { displayName: senders.displayName, role: senders.role },
      reason: meetingRequests.reason,
      alreadyTried: meetingRequests.alreadyTried,
      status: sql<RequestStatus>`coalesce(statuses.status, 'waiting')`,
      createdAt: meetingRequests.createdAt,
      meetingId: requestAnswers.meetingId,
      caseId: requestAnswers.caseId,
    })
    .from(meetingRequests)
    .innerJoin(senders, eq(senders.id, meetingRequests.senderId))
    .innerJoin(studentProfiles, eq(studentProfiles.userId, meetingRequests.studentId))
    .innerJoin(users, eq(users.id, meetingRequests.studentId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .leftJoin(requestAnswers, eq(requestAnswers.requestId, meetingRequests.id))
    .leftJoin(selectStatuses(now), isStatusOfRequest);

export async function getRequest(requestId: string, now: Date) {
  return requireRow(await selectRequests(now).where(eq(meetingRequests.id, requestId)));
}

export async function listRequests(
  actor: Actor,
  { view, studentId, cursor }: RequestListQuery,
  now: Date,
) {
  const page = buildPageClauses({
    sortColumn: meetingRequests.createdAt,
    idColumn: meetingRequests.id,
    cursor,
    direction: view === "waiting" ? "asc" : "desc",
  });
  const rows = await selectRequests(now)
    .where(
      and(
        actor.role === "counsellor"
          ? eq(meetingRequests.schoolId, actor.schoolId)
          : eq(meetingRequests.senderId, actor.id),
        studentId ? eq(meetingRequests.studentId, studentId) : undefined,
        view && VIEW_CONDITIONS[view],
        page.afterCursor,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (request) => request.createdAt);
}

/** Counts the school's for a counsellor, and the actor's own for anyone else. */
export async function countWaitingRequests(actor: Actor, now: Date): Promise<number> {
  const rows = await db
    .select({ waitingCount: count() })
    .from(meetingRequests)
    .leftJoin(selectStatuses(now), isStatusOfRequest)
    .where(and(eq(meetingRequests.schoolId, actor.schoolId), VIEW_CONDITIONS.waiting));
  return requireRow(rows).waitingCount;
}

type Answer = { meetingId: string } | { caseId: string } | { closed: true };

async function saveAnswer(actor: Actor, requestId: string, answer: Answer): Promise<void> {
  await db
    .insert(requestAnswers)
    .values({ requestId, schoolId: actor.schoolId, ...answer })
    .onConflictDoUpdate({ target: requestAnswers.requestId, set: answer });
}

/** Links a request to the meeting or case that answers it. Answers 403 unless it is about `studentId`. */
export async function answerRequest(
  actor: Actor,
  requestId: string,
  { studentId, ...answer }: { studentId: string } & ({ meetingId: string } | { caseId: string }),
): Promise<void> {
  requireRow(
    await db
      .select({ id: meetingRequests.id })
      .from(meetingRequests)
      .where(and(eq(meetingRequests.id, requestId), eq(meetingRequests.studentId, studentId))),
  );
  await saveAnswer(actor, requestId, answer);
}

export function closeRequest(actor: Actor, requestId: string): Promise<void> {
  return saveAnswer(actor, requestId, { closed: true });
}
