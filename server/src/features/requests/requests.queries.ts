import type { RequestListQuery, RequestStatus } from "@waymark/contract/requests";
import { and, eq, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { meetingRequests, requestAnswers } from "../../db/schema/requests";
import { type Actor, db } from "../../db/scope";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";
import { studentColumns } from "../students/students.queries";

const senders = alias(users, "senders");

/**
 * Looks the status up in a map that is built once per statement. A join to the function could be
 * planned as a nested loop, which is quadratic in the school's requests.
 */
const selectStatus = (now: Date) => sql<RequestStatus>`coalesce(
  (select jsonb_object_agg(request_id, status) from list_request_statuses(${now.toISOString()}))
    ->> ${meetingRequests.id}::text,
  'waiting')`;

function matchView(view: "waiting" | "answered", now: Date) {
  const isWaiting = eq(selectStatus(now), "waiting");
  return view === "waiting" ? isWaiting : not(isWaiting);
}

const selectRequests = (now: Date) =>
  db
    .select({
      id: meetingRequests.id,
      student: studentColumns,
      sender: { displayName: senders.displayName, role: senders.role },
      reason: meetingRequests.reason,
      alreadyTried: meetingRequests.alreadyTried,
      status: selectStatus(now),
      createdAt: meetingRequests.createdAt,
      meetingId: requestAnswers.meetingId,
      caseId: requestAnswers.caseId,
    })
    .from(meetingRequests)
    .innerJoin(senders, eq(senders.id, meetingRequests.senderId))
    .innerJoin(studentProfiles, eq(studentProfiles.userId, meetingRequests.studentId))
    .innerJoin(users, eq(users.id, meetingRequests.studentId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .leftJoin(requestAnswers, eq(requestAnswers.requestId, meetingRequests.id));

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
        view && matchView(view, now),
        page.afterCursor,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (request) => request.createdAt);
}

/** Counts the school's for a counsellor, and the actor's own for anyone else. */
export function countWaitingRequests(actor: Actor, now: Date): Promise<number> {
  return db.$count(
    meetingRequests,
    and(eq(meetingRequests.schoolId, actor.schoolId), matchView("waiting", now)),
  );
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
