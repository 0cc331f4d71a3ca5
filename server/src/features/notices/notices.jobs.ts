import { CHANNELS } from "@waymark/contract/auth";
import { idSchema } from "@waymark/contract/common";
import type { Locale } from "@waymark/contract/locale";
import { and, eq } from "drizzle-orm";
import * as z from "zod";

import { users } from "../../db/schema/people";
import { defineJob, enqueueJobs } from "../../jobs/job";
import { getContact, type Message } from "../../outbound/messenger";

/** A notice travels over e-mail or SMS, so it names no student and carries no content. */
const NOTICES: Record<Locale, Message> = {
  en: {
    subject: "A message is waiting in Waymark",
    text: "A message is waiting for you in Waymark. Open the app to read it.",
  },
  tr: {
    subject: "Waymark'ta bir mesajınız var",
    text: "Waymark'ta sizi bekleyen bir mesaj var. Okumak için uygulamayı açın.",
  },
};

export const sendNoticeJob = defineJob({
  name: "send_notice",
  payloadSchema: z.object({ recipientId: idSchema }),
  async runJob({ recipientId }, { ownerDb, messenger }) {
    const [recipient] = await ownerDb
      .select()
      .from(users)
      .where(
        and(eq(users.id, recipientId), eq(users.active, true), eq(users.deletionStatus, "none")),
      );
    if (!recipient) return;

    for (const channel of [recipient.contactChannel, ...CHANNELS]) {
      const sendMessage = messenger[channel];
      const contact = getContact(recipient, channel);
      if (sendMessage && contact) return sendMessage(contact, NOTICES[recipient.locale]);
    }
  },
});

/** Queues one notice per distinct recipient, in the current scope's transaction. */
export function enqueueNotices(recipientIds: string[]): Promise<void> {
  return enqueueJobs(
    sendNoticeJob,
    [...new Set(recipientIds)].map((recipientId) => ({ recipientId })),
  );
}
