import { LOCALES } from "@waymark/contract/locale";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";

import { getLocale, i18n } from "../i18n/i18n";

const DATE_LOCALES = { en: enGB, tr };

const DATE_PATTERNS = {
  short: "d MMM",
  medium: "d MMM yyyy",
  long: "d MMMM yyyy",
  weekday: { en: "EEEE d MMMM", tr: "d MMMM EEEE" },
  month: "LLLL yyyy",
  time: "HH:mm",
  dateTime: "d MMM yyyy, HH:mm",
  iso: "yyyy-MM-dd",
};

type DateValue = string | number | Date;

/** `new Date("2027-01-07")` is UTC midnight, a day early in the Americas. `parseISO` is local. */
const toLocalDate = (value: DateValue) => (typeof value === "string" ? parseISO(value) : value);

export function formatDate(
  value: DateValue,
  pattern: keyof typeof DATE_PATTERNS = "medium",
): string {
  const locale = getLocale();
  const tokens = DATE_PATTERNS[pattern];
  return format(toLocalDate(value), typeof tokens === "string" ? tokens : tokens[locale], {
    locale: DATE_LOCALES[locale],
  });
}

/** "today", "yesterday", "tomorrow" or a short date. */
export function formatRelativeDay(value: DateValue): string {
  const dayOffset = differenceInCalendarDays(toLocalDate(value), Date.now());
  if (dayOffset === 0) return i18n.t("common.today");
  if (dayOffset === -1) return i18n.t("common.yesterday");
  if (dayOffset === 1) return i18n.t("common.tomorrow");
  return formatDate(value, Math.abs(dayOffset) < 300 ? "short" : "medium");
}

// Constructing an Intl object is slow on Hermes, so each is made once.
const createPerLocale = <Value>(create: (locale: string) => Value) =>
  Object.fromEntries(LOCALES.map((locale) => [locale, create(locale)])) as Record<
    (typeof LOCALES)[number],
    Value
  >;
const numberFormats = createPerLocale(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
);
const collators = createPerLocale((locale) => new Intl.Collator(locale, { numeric: true }));

export function formatNumber(value: number): string {
  return numberFormats[getLocale()].format(value);
}

export function formatPercent(value: number): string {
  return i18n.t("common.percent", { value: formatNumber(value) });
}

/** Orders text as the language does, with "9-A" before "10-A". */
export function compareText(first: string, second: string): number {
  return collators[getLocale()].compare(first, second);
}

/** `textTransform` ignores the app's language, and would turn Turkish "i" into "I". */
export function toUpperCase(text: string): string {
  return text.toLocaleUpperCase(getLocale());
}

export function capitaliseText(text: string): string {
  return toUpperCase(text.slice(0, 1)) + text.slice(1);
}

const WORD_JOINER = "\u2060";

/** Keeps a class name such as "10-B" on one line. For display only. */
export function preventClassNameBreaks(text: string): string {
  return text.replace(/\d-(?=[A-ZÇİÖŞÜ])/g, `$&${WORD_JOINER}`);
}

/** Joins the parts that are present, as in "Defne Aydın · 10-B". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
