import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import type { TlsIdentity } from "../../server/src/http/create-server";
import type { Inbox } from "./inbox";
import { LOOPBACK, type StandIn } from "./stand-in";

interface MailServerOptions {
  port?: number;
  /** Makes the server offer STARTTLS. */
  tlsIdentity?: TlsIdentity;
}

export async function startMailServer(
  inbox: Inbox,
  { port = 0, tlsIdentity }: MailServerOptions = {},
): Promise<StandIn> {
  const smtpServer = new SMTPServer({
    ...tlsIdentity,
    disabledCommands: tlsIdentity ? ["AUTH"] : ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(inbox.isUnavailable ? new Error("Mail server is unavailable") : null),
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject, text = "" }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({ channel: "email", to: address, subject, text: text.trim() });
        }
        callback();
      }, callback);
    },
  });
  // A client that drops its connection is not a failure of the stand-in.
  smtpServer.on("error", () => undefined);
  await once(smtpServer.listen(port, LOOPBACK), "listening");
  return {
    url: `smtp://${LOOPBACK}:${(smtpServer.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
