import { createTransport } from "nodemailer";

import { RecipientRefusedError } from "./recipient-refused-error";

const SMTP_TIMEOUT_MS = 10_000;

export interface MailClient {
  sendMail: (message: { to: string; subject: string; text: string }) => Promise<void>;
  /** Connects and logs in, and sends nothing. */
  verifyConnection: () => Promise<void>;
}

function rethrowSmtpError(error: Error & { command?: string; responseCode?: number }): never {
  const { command, responseCode = 0, message } = error;
  throw command === "RCPT TO" && responseCode >= 500 ? new RecipientRefusedError(message) : error;
}

export function createSmtpClient(smtpUrl: string, from: string): MailClient {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async ({ to, subject, text }) => {
      // The object form keeps a comma in `to` from being parsed as a second recipient.
      const recipient = { name: "", address: to };
      await transport.sendMail({ from, to: recipient, subject, text }).catch(rethrowSmtpError);
    },
    verifyConnection: async () => {
      await transport.verify();
    },
  };
}
