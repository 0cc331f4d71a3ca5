import * as z from "zod";

import { createTextSchema, idSchema, ROLES, timestampSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { localeSchema } from "./locale";
import { withMessage } from "./validation";

export const OTP_LENGTH = 6;
export const OTP_LIFETIME_MINUTES = 5;

export const CHANNELS = ["sms", "email"] as const;
export type Channel = (typeof CHANNELS)[number];

/** Drops spaces and dashes and folds case. Turkish keyboards' `ı` and `İ` both become `I`. */
export function normalisePrivacyCode(typedCode: string): string {
  return typedCode
    .normalize("NFKD")
    .replace(/\u0307|[\s\u2010-\u2015-]/g, "")
    .toUpperCase();
}

export const privacyCodeSchema = z
  .string()
  .overwrite(normalisePrivacyCode)
  .refine(
    (code) => /^[A-Z0-9]{8,12}$/.test(code),
    withMessage({
      en: "A privacy code has 8 to 12 letters and digits.",
      tr: "Gizlilik kodu 8 ile 12 arasında harf ve rakamdan oluşur.",
    }),
  );

export const otpSchema = z
  .string()
  .refine(
    (otp) => otp.length === OTP_LENGTH && /^\d+$/.test(otp),
    withMessage({ en: "Enter the 6 digits.", tr: "6 haneli kodu girin." }),
  );

export const codeRequestSchema = z.object({
  privacyCode: privacyCodeSchema,
  channel: z.enum(CHANNELS),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  userId: idSchema,
  role: z.enum(ROLES),
  locale: localeSchema,
  expiresAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = defineEndpoints({
  sendCode: {
    method: "post",
    path: "/auth/code",
    summary: "Send a one-time code",
    access: "public",
    body: codeRequestSchema,
    response: z.object({ expiresAt: timestampSchema }),
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Exchange a one-time code for a session",
    access: "public",
    body: z.object({
      privacyCode: privacyCodeSchema,
      otp: otpSchema,
      deviceName: createTextSchema(100).optional(),
      /** Set when the user picked a language before signing in. */
      locale: localeSchema.optional(),
    }),
    response: sessionSchema,
  },
  signOut: {
    method: "post",
    path: "/auth/sign-out",
    summary: "End the current session",
    access: ROLES,
  },
});
