import type { Channel } from "@waymark/contract/auth";

import type { MailClient } from "./mail";
import type { SmsClient } from "./sms";

export interface Message {
  /** Used by e-mail only. */
  subject: string;
  text: string;
}

/** A sender for each channel that this deployment has set up. */
export type Messenger = Partial<Record<Channel, (to: string, message: Message) => Promise<void>>>;

export function createMessenger(
  mail: MailClient | undefined,
  sms: SmsClient | undefined,
): Messenger {
  return {
    email: mail && ((to, message) => mail.sendMail({ to, ...message })),
    sms: sms && ((to, { text }) => sms.sendSms({ to, text })),
  };
}

export function getContact(user: { email: string | null; phone: string | null }, channel: Channel) {
  return channel === "email" ? user.email : user.phone;
}
