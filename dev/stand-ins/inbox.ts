import { EventEmitter } from "node:events";

import type { Channel } from "@waymark/contract/auth";

export interface InboxMessage {
  channel: Channel;
  to: string;
  subject?: string;
  text: string;
}

/** Collects what the mail and SMS stand-ins receive. */
export class Inbox extends EventEmitter<{ message: [InboxMessage] }> {
  readonly messages: InboxMessage[] = [];
  /** While true, both stand-ins refuse every message. */
  isUnavailable = false;

  addMessage(message: InboxMessage): void {
    this.messages.push(message);
    this.emit("message", message);
  }

  findLatestOtp(to: string): string | undefined {
    return this.messages
      .filter((message) => message.to === to)
      .flatMap((message) => /\b\d{6}\b/.exec(message.text) ?? [])
      .at(-1);
  }
}
