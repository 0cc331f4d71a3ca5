import { idSchema } from "@waymark/contract/common";
import { addJobAdhoc } from "graphile-worker";
import * as z from "zod";

import { defineJob } from "../../jobs/job";
import type { Message } from "../../outbound/messenger";
import { listPendingDeletions } from "./pending-deletions";

const REMINDER_DAYS_LEFT = 7;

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
  async runJob({ userId }, { ownerDb, clock, messenger }) {
    const [request] = await listPendingDeletions(ownerDb, clock.getTime(), userId);
    if (!request) return;
    const sendEmail = messenger.email;
    if (!sendEmail) throw new Error("SMTP_URL is not set");
    await sendEmail(request.schoolEmail, buildNotice(request));
  },
});

export const remindSchoolsJob = defineJob({
  name: "remind_schools_of_deletions",
  payloadSchema: z.unknown(),
  schedule: "0 6 * * *",
  async runJob(_payload, { ownerDb, clock }) {
    const requests = await listPendingDeletions(ownerDb, clock.getTime());
    // One job per request, so that one school's failing address delays no other school.
    for (const { userId } of requests.filter((request) => request.daysLeft <= REMINDER_DAYS_LEFT)) {
      await addJobAdhoc(
        { pgPool: ownerDb.$client },
        notifySchoolJob.name,
        { userId },
        { jobKey: `${notifySchoolJob.name}:${userId}` },
      );
    }
  },
});
