import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 10_000;

export interface MailClient {
  sendMail: (message: { to: string; subject: string; text: string }) => Promise<void>;
}

export function createSmtpClient(smtpUrl: string, from: string): MailClient {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async ({ to, subject, text }) => {
      // The object form keeps a comma in `to` from being parsed as a second recipient.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
