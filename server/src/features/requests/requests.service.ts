import { randomUUID } from "node:crypto";

import type { NewRequest } from "@waymark/contract/requests";
import { addHours } from "date-fns/addHours";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { and, desc, eq, gt, sql } from "drizzle-orm";

import { users } from "../../db/schema/people";
import { meetingRequests } from "../../db/schema/requests";
import { type Actor, db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { enqueueNotices } from "../notices/notices.jobs";
import { getRequest } from "./requests.queries";

const LIMIT_WINDOW_HOURS = 24;
const FAMILY_REQUEST_LIMIT = 5;
const TEACHER_REFERRAL_LIMIT = 40;

const TOO_MANY_REQUESTS = defineError(429, "too_many_requests", {
  en: "That is the limit for one day. The guidance unit has the earlier requests. For anything urgent, contact the school directly.",
  tr: "Bir günlük sınıra ulaşıldı. Önceki talepler rehberlik servisine iletildi. Acil durumlarda doğrudan okula başvurulmalı.",
});

async function assertUnderLimit(actor: Actor, now: Date): Promise<void> {
  const limit = actor.role === "teacher" ? TEACHER_REFERRAL_LIMIT : FAMILY_REQUEST_LIMIT;
  const windowStart = addHours(now, -LIMIT_WINDOW_HOURS);
  const [requestAtLimit] = await db
    .select({ createdAt: meetingRequests.createdAt })
    .from(meetingRequests)
    .where(and(eq(meetingRequests.senderId, actor.id), gt(meetingRequests.createdAt, windowStart)))
    .orderBy(desc(meetingRequests.createdAt))
    .offset(limit - 1)
    .limit(1);
  if (!requestAtLimit) return;
  throw new HttpError(
    TOO_MANY_REQUESTS,
    differenceInSeconds(requestAtLimit.createdAt, windowStart, { roundingMethod: "ceil" }),
  );
}

async function notifyCounsellors({ schoolId }: Actor): Promise<void> {
  const counsellors = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.schoolId, schoolId), eq(users.role, "counsellor"), eq(users.active, true)));
  await enqueueNotices(counsellors.map((counsellor) => counsellor.id));
}

/** Sending the same `id` again replaces the text, without a second notice or a second count. */
export async function sendRequest(
  actor: Actor,
  { id = randomUUID(), studentId, ...text }: NewRequest,
  now: Date,
) {
  // Serialises one sender's requests, so that parallel ones cannot exceed the limit.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`requests:${actor.id}`}))`);
  const isNew = (await db.$count(meetingRequests, eq(meetingRequests.id, id))) === 0;
  if (isNew) await assertUnderLimit(actor, now);

  requireRow(
    await db
      .insert(meetingRequests)
      .values({
        id,
        studentId,
        schoolId: actor.schoolId,
        senderId: actor.id,
        createdAt: now,
        ...text,
      })
      .onConflictDoUpdate({
        target: meetingRequests.id,
        set: text,
        setWhere: eq(meetingRequests.studentId, studentId),
      })
      .returning({ id: meetingRequests.id }),
  );
  if (isNew) await notifyCounsellors(actor);
  return getRequest(id, now);
}
