import { TZDate } from "@date-fns/tz";
import { privacyCodeSchema } from "@waymark/contract/auth";
import { MAX_TITLE_LENGTH } from "@waymark/contract/common";
import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import * as z from "zod";

import { CellError, type CellParser } from "./row";

export function createTextParser(maxLength: number): CellParser<string> {
  return (text) => {
    if (text.length > maxLength)
      throw new CellError(`the text is longer than ${maxLength} characters`);
    if (text.includes("\0")) throw new CellError("the text contains a NUL character");
    return text;
  };
}

export const parseShortText = createTextParser(MAX_TITLE_LENGTH);

export function createNumberParser(minimum: number, maximum: number): CellParser<number> {
  return (text) => {
    if (!/^-?\d+(\.\d+)?$/.test(text)) throw new CellError(`"${text}" is not a number`);
    const value = Number(text);
    if (value < minimum || value > maximum)
      throw new CellError(`${text} is outside ${minimum}–${maximum}`);
    return value;
  };
}

export const parseScore = createNumberParser(0, 100);

export function createIntegerParser(minimum: number, maximum: number): CellParser<number> {
  const parseNumber = createNumberParser(minimum, maximum);
  return (text) => {
    const value = parseNumber(text);
    if (!Number.isInteger(value)) throw new CellError(`${text} is not a whole number`);
    return value;
  };
}

export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
): CellParser<Choice> {
  return (text) => {
    const choice = choices.find((candidate) => candidate === text.toLowerCase());
    if (!choice) throw new CellError(`"${text}" is not one of ${choices.join(", ")}`);
    return choice;
  };
}

export function parseBoolean(text: string): boolean {
  return createChoiceParser(["true", "false"])(text) === "true";
}

export function parseDate(text: string): string {
  if (!z.regexes.date.test(text))
    throw new CellError(`"${text}" is not a date. Write it as YYYY-MM-DD`);
  return text;
}

/** A date without a time is the start of that day in `timeZone`. */
export function parseTimestamp(text: string, timeZone: string): string {
  if (z.iso.datetime({ offset: true }).safeParse(text).success) return text;
  const date = new Date(parseDate(text));
  return new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    timeZone,
  ).toISOString();
}

export function parseTimeZone(text: string): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new CellError(`"${text}" is not a time zone such as Europe/Istanbul`);
  }
}

export function parseCountry(text: string): CountryCode {
  const country = text.toUpperCase();
  if (!isSupportedCountry(country))
    throw new CellError(`"${text}" is not a two-letter country code`);
  return country;
}

export function parseEmail(text: string): string {
  if (!z.regexes.email.test(parseShortText(text)))
    throw new CellError(`"${text}" is not an e-mail address`);
  return text;
}

/** Returns E.164. */
export function parsePhone(text: string, country: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber?.isPossible())
    throw new CellError(`"${text}" is not a phone number in ${country}`);
  return phoneNumber.number;
}

export function parsePrivacyCode(text: string): string {
  const result = privacyCodeSchema.safeParse(text);
  // The code is a secret, so the message does not quote it.
  if (!result.success) throw new CellError("a privacy code has 8 to 12 letters and digits");
  return result.data;
}
