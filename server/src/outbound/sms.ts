import axios from "axios";

import { RecipientRefusedError } from "./recipient-refused-error";

const GATEWAY_TIMEOUT_MS = 10_000;
const UCS2_CODING = "2";
const VALIDITY_MINUTES = "5";
const STATUS_ACCEPTED = 202;
const STATUS_BAD_RECEIVER = 400;

export interface SmsClient {
  /** `to` is an E.164 number. */
  sendSms: (message: { to: string; text: string }) => Promise<void>;
}

/** `gatewayUrl` is a Kannel `sendsms` address with the login as its user info or its query. */
export function createKannelClient(gatewayUrl: string, from: string): SmsClient {
  const { origin, pathname, username, password, searchParams } = new URL(gatewayUrl);
  const gateway = axios.create({
    maxRedirects: 0,
    proxy: false,
    validateStatus: (status) => status === STATUS_ACCEPTED || status === STATUS_BAD_RECEIVER,
    headers: {
      // Without the charset and the coding, Kannel garbles Turkish letters and still answers 202.
      "Content-Type": "text/plain; charset=UTF-8",
      "X-Kannel-Coding": UCS2_CODING,
      "X-Kannel-Username": searchParams.get("username") ?? decodeURIComponent(username),
      "X-Kannel-Password": searchParams.get("password") ?? decodeURIComponent(password),
      "X-Kannel-From": from,
      "X-Kannel-Validity": VALIDITY_MINUTES,
    },
  });
  return {
    sendSms: async ({ to, text }) => {
      const { status } = await gateway.post(origin + pathname, text, {
        headers: { "X-Kannel-To": to },
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      if (status === STATUS_BAD_RECEIVER) {
        throw new RecipientRefusedError("The SMS gateway refused the number.");
      }
    },
  };
}
