import { idSchema } from "@waymark/contract/common";
import { and, eq } from "drizzle-orm";
import { addJobAdhoc } from "graphile-worker";
import * as z from "zod";

import { schools, users } from "../../db/schema/people";
import { defineJob, type JobDependencies } from "../../jobs/job";
import type { Message } from "../../outbound/messenger";
import { getDeletionDeadline } from "./deletion-deadline";

const REMINDER_DAYS_LEFT = 7;

async function listPendingRequests({ ownerDb, clock }: JobDependencies, userId?: string) {
  const now = clock.getTime();
  const rows = await ownerDb
    .select({
      userId: users.id,
      personId: users.platformId,
      requestedAt: users.deletionRequestedAt,
      schoolEmail: schools.contactEmail,
      timeZone: schools.timeZone,
    })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.deletionStatus, "pending"), userId ? eq(users.id, userId) : undefined));
  return rows.map((row) => ({
    ...row,
    ...getDeletionDeadline(row.requestedAt ?? now, now, row.timeZone),
  }));
}

/** A school has no language setting, so the message is in both. It gives an id, never a name. */
function buildNotice(request: { personId: string; dueDate: string; daysLeft: number }): Message {
  const { personId, dueDate, daysLeft } = request;
  const prefix = daysLeft <= REMINDER_DAYS_LEFT ? "Reminder / Hatırlatma: " : "";
  return {
    subject: `${prefix}Waymark account deletion request / Hesap silme talebi`,
    text:
      `The person with the id ${personId} asked for their Waymark account to be deleted. ` +
      `Complete or cancel the request on the web platform by ${dueDate}.\n\n` +
      `${personId} kimlikli kişi Waymark hesabının silinmesini istedi. ` +
      `Talebi en geç ${dueDate} tarihinde web platformunda tamamlayın ya da iptal edin.`,
  };
}

export const notifySchoolJob = defineJob({
  name: "notify_school_of_deletion",
  payloadSchema: z.object({ userId: idSchema }),
  async runJob({ userId }, dependencies) {
    const [request] = await listPendingRequests(dependencies, userId);
    if (!request) return;
    const sendEmail = dependencies.messenger.email;
    if (!sendEmail) throw new Error("SMTP_URL is not set");
    await sendEmail(request.schoolEmail, buildNotice(request));
  },
});

export const remindSchoolsJob = defineJob({
  name: "remind_schools_of_deletions",
  payloadSchema: z.unknown(),
  schedule: "0 6 * * *",
  async runJob(_payload, dependencies) {
    const requests = await listPendingRequests(dependencies);
    // One job per request, so that one school's failing address delays no other school.
    for (const { userId } of requests.filter((request) => request.daysLeft <= REMINDER_DAYS_LEFT)) {
      await addJobAdhoc(
        { pgPool: dependencies.ownerDb.$client },
        notifySchoolJob.name,
        { userId },
        { jobKey: `${notifySchoolJob.name}:${userId}` },
      );
    }
  },
});
