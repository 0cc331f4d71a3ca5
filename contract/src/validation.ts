import type * as z from "zod";

import type { Locale, LocalisedText } from "./locale";

const REQUIRED: LocalisedText = { en: "This is required.", tr: "Bu alan zorunludur." };
const INVALID: LocalisedText = { en: "This value isn't valid.", tr: "Bu değer geçerli değil." };

export const DATE_ORDER_MESSAGE: LocalisedText = {
  en: "The last day can't be before the first.",
  tr: "Son gün ilk günden önce olamaz.",
};

/** Options for `refine` that carry the rule's message in every locale. */
export function withMessage(message: LocalisedText, path: PropertyKey[] = []) {
  return { params: { message }, path };
}

export function areDistinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

function describeTooSmall(origin: string, minimum: string): LocalisedText {
  if (origin === "string") return REQUIRED;
  if (origin === "array") {
    return { en: `Choose at least ${minimum}.`, tr: `En az ${minimum} tane seçin.` };
  }
  return { en: `Use ${minimum} or more.`, tr: `En az ${minimum} olmalı.` };
}

function describeTooBig(origin: string, maximum: string): LocalisedText {
  if (origin === "string") {
    return { en: `Use at most ${maximum} characters.`, tr: `En fazla ${maximum} karakter yazın.` };
  }
  return { en: `The limit is ${maximum}.`, tr: `En fazla ${maximum} olabilir.` };
}

function describeIssue(issue: z.core.$ZodRawIssue): LocalisedText {
  switch (issue.code) {
    case "custom":
      return (issue.params?.message as LocalisedText | undefined) ?? INVALID;
    case "too_small":
      return describeTooSmall(issue.origin, String(issue.minimum));
    case "too_big":
      return describeTooBig(issue.origin, String(issue.maximum));
    default:
      return issue.input === undefined || issue.input === null || issue.input === ""
        ? REQUIRED
        : INVALID;
  }
}

/** The server and the app's forms both parse with this, so they report the same messages. */
export function createErrorMap(locale: Locale): z.core.$ZodErrorMap {
  return (issue) => describeIssue(issue)[locale];
}
