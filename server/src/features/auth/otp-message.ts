import { OTP_LIFETIME_MINUTES } from "@waymark/contract/auth";
import type { Locale } from "@waymark/contract/locale";

import type { Message } from "../../outbound/messenger";

/** Each text fits one 70-character Unicode SMS. */
export function buildOtpMessage(otp: string, locale: Locale): Message {
  const messages: Record<Locale, Message> = {
    en: {
      subject: "Your Waymark sign-in code",
      text: `Your Waymark code is ${otp}. It lasts ${OTP_LIFETIME_MINUTES} minutes. Don't share it.`,
    },
    tr: {
      subject: "Waymark giriş kodunuz",
      text: `Waymark kodunuz: ${otp}. ${OTP_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın.`,
    },
  };
  return messages[locale];
}
