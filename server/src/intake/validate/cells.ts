import { privacyCodeSchema } from "@waymark/contract/auth";
import { MAX_TITLE_LENGTH } from "@waymark/contract/common";
import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";
import * as z from "zod";

import { foldName } from "../read/names";
import { CellError, type CellParser } from "./row";

// No column reaches 1,000, so a comma is never a thousands separator.
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Turkish writes the sign first: %85. */
const PERCENT_SIGN = /^%\s?|\s?%$/;
/** Control characters other than tabs and line breaks, and unpaired surrogates. */
const UNPRINTABLE_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function createTextParser(maxLength: number): CellParser<string> {
  return (text) => {
    if (text.length > maxLength) {
      throw new CellError(`the text is longer than ${maxLength} characters`);
    }
    if (UNPRINTABLE_CHARACTER.test(text)) {
      throw new CellError("the text contains an unprintable character. Type it again");
    }
    return text.normalize();
  };
}

const parseTitleText = createTextParser(MAX_TITLE_LENGTH);

/** An id, a name or a title: one line, with single spaces. */
export function parseShortText(text: string): string {
  if (text.includes("\n")) {
    throw new CellError("the text has a line break. Remove it, or look for an unclosed quote");
  }
  return parseTitleText(text).replace(/\s+/g, " ");
}

export function createNumberParser(minimum: number, maximum: number): CellParser<number> {
  return (text) => {
    if (!DECIMAL_NUMBER.test(text)) {
      throw new CellError(`"${text}" is not a number. Leave the cell empty if it is unknown`);
    }
    const value = Number(text.replace(",", "."));
    if (value < minimum || value > maximum) {
      throw new CellError(`${text} is outside ${minimum}–${maximum}`);
    }
    return value;
  };
}

export function createIntegerParser(minimum: number, maximum: number): CellParser<number> {
  const parseNumber = createNumberParser(minimum, maximum);
  return (text) => {
    const value = parseNumber(text);
    if (!Number.isInteger(value)) throw new CellError(`${text} is not a whole number`);
    return value;
  };
}

export function isNumeric(text: string): boolean {
  return DECIMAL_NUMBER.test(text.replace(PERCENT_SIGN, ""));
}

export function hasPercentSign(text: string): boolean {
  return PERCENT_SIGN.test(text);
}

const parseZeroToHundred = createNumberParser(0, 100);

/** 0–100, with or without a percent sign. */
export function parseScore(text: string): number {
  return parseZeroToHundred(text.replace(PERCENT_SIGN, ""));
}

/** Accepts each choice and its other spellings, whatever their case, accents or punctuation. */
export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
  otherSpellings: Partial<Record<Choice, string[]>> = {},
): CellParser<Choice> {
  const choicesBySpelling = new Map(
    choices.flatMap((choice) =>
      [choice, ...(otherSpellings[choice] ?? [])].map((spelling) => [foldName(spelling), choice]),
    ),
  );
  return (text) => {
    const choice = choicesBySpelling.get(foldName(text));
    if (!choice) throw new CellError(`"${text}" is not one of ${choices.join(", ")}`);
    return choice;
  };
}

const parseTruthValue = createChoiceParser(["true", "false"], {
  true: ["yes", "1", "evet", "doğru"],
  false: ["no", "0", "hayır", "yanlış"],
});

export function parseBoolean(text: string): boolean {
  return parseTruthValue(text) === "true";
}

export function parseTimeZone(text: string): string {
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions();
    // Intl corrects the case, but also maps some names to old ones that PostgreSQL may lack.
    return foldName(timeZone) === foldName(text) ? timeZone : text;
  } catch {
    throw new CellError(`"${text}" is not a time zone such as Europe/Istanbul`);
  }
}

export function parseCountry(text: string): CountryCode {
  const country = foldName(text).toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new CellError(`"${text}" is not a two-letter country code such as TR`);
  }
  return country;
}

export function parseEmail(text: string): string {
  if (!z.regexes.email.test(parseShortText(text))) {
    throw new CellError(`"${text}" is not an e-mail address`);
  }
  return text;
}

/** Returns E.164. */
export function parsePhone(text: string, country: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/[()]/g, ""), {
    defaultCountry: country,
    extract: false,
  });
  if (!phoneNumber?.isPossible() || phoneNumber.ext) {
    throw new CellError(
      `"${text}" is not one phone number in ${country}. Start a foreign number with + and its country code`,
    );
  }
  return phoneNumber.number;
}

export function parsePrivacyCode(text: string): string {
  const result = privacyCodeSchema.safeParse(text);
  // The code is a secret, so the message does not quote it.
  if (!result.success) throw new CellError("a privacy code has 8 to 12 letters and digits");
  return result.data;
}
