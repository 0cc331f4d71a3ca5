import { createHmac, hash } from "node:crypto";

import { normalisePrivacyCode } from "@waymark/contract/auth";

export type Hasher = ReturnType<typeof createHasher>;

/** Every value derived from `APP_SECRET`. Each has its own prefix, so none can replace another. */
export function createHasher(appSecret: string) {
  const computeHmac = (purpose: string, value: string) =>
    createHmac("sha256", appSecret).update(`${purpose}:${value}`).digest("hex");

  return {
    fingerprint: computeHmac("fingerprint", ""),
    hashPrivacyCode: (code: string) => computeHmac("privacy-code", normalisePrivacyCode(code)),
    hashOtp: (userId: string, otp: string) => computeHmac("otp", `${userId}:${otp}`),
    hashSourceAddress: (address: string) => computeHmac("source-address", address),
    deriveRolePassword: (roleName: string) => computeHmac("role-password", roleName),
  };
}

/** A token has 256 random bits, so an unkeyed hash cannot be reversed by guessing. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}
