import { randomInt } from "node:crypto";

/** Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const ALPHABET = "34679ACDEFGHJKMNPRTWXY";
const CODE_LENGTH = 12;

export function generatePrivacyCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}
