import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod";

import { foldName } from "../read/names";
import { parseShortText } from "./cells";
import { CellError } from "./row";

export type DateOrder = "day first" | "month first";

const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4})\b/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-/. ]+(\p{L}+)[-/., ]+(\d{4}|\d{2})$/u;
const MONTH_NAME_THEN_DAY = /^(\p{L}+)\.? (\d{1,2}),? /u;
const TIME_SUFFIX =
  /[T, ]+(?<hour>[01]?\d|2[0-3])(?<rest>:[0-5]\d(:[0-5]\d(\.\d+)?)?) ?(?<period>[AP]M)? ?(?<offset>Z|UTC|[+-](0\d|1[0-4])(:?[0-5]\d)?)?$/i;

function listMonthNames(locale: string, month: "long" | "short"): [string, string][] {
  const formatter = new Intl.DateTimeFormat(locale, { month });
  return Array.from({ length: 12 }, (_, index) => [
    foldName(formatter.format(new Date(2000, index, 15))),
    String(index + 1),
  ]);
}

const MONTH_NUMBERS = new Map(
  ["en-US", "en-GB", "tr"].flatMap((locale) => [
    ...listMonthNames(locale, "long"),
    ...listMonthNames(locale, "short"),
  ]),
);

/** Returns the order that `text` proves, as 30/10/2026 does and 01/10/2026 does not. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const match = YEAR_LAST.exec(text);
  if (!match) return undefined;
  if (Number(match[1]) > 12) return "day first";
  return Number(match[3]) > 12 ? "month first" : undefined;
}

type DateParts = (string | undefined)[];

function splitYearLastDate(
  text: string,
  columnOrder: DateOrder | undefined,
): DateParts | undefined {
  const [match, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (match !== text) return undefined;
  // Countries that write dates with dots put the day first.
  const isUnambiguous = separator === "." || Number(first) === Number(second);
  if (!columnOrder && !isUnambiguous) {
    throw new CellError(
      `"${text}" is ambiguous: the day or the month could be first, and no other date in the column settles it. Write it as YYYY-MM-DD`,
    );
  }
  const ownOrder = inferDateOrder(text);
  if (columnOrder && ownOrder && ownOrder !== columnOrder) {
    throw new CellError(
      `"${text}" has the ${ownOrder}, but an earlier date has the ${columnOrder}. Write them as YYYY-MM-DD`,
    );
  }
  return columnOrder === "month first" ? [year, first, second] : [year, second, first];
}

function splitNamedMonthDate(text: string): DateParts {
  const dayFirstText = text.replace(MONTH_NAME_THEN_DAY, "$2 $1 ");
  const [, day, monthName = "", year] = DAY_THEN_MONTH_NAME.exec(dayFirstText) ?? [];
  return [year?.padStart(4, "20"), MONTH_NUMBERS.get(foldName(monthName)), day];
}

/** Returns `YYYY-MM-DD`, without any time of day. `columnOrder` comes from `inferDateOrder`. */
export function parseDate(text: string, columnOrder: DateOrder | undefined): string {
  if (isIsoDate(text)) return text;
  if (SPREADSHEET_SERIAL.test(text)) {
    throw new CellError(
      `${text} is a spreadsheet's day number. Write it as YYYY-MM-DD, or format the column as dates`,
    );
  }

  const dateText = parseShortText(text).replace(TIME_SUFFIX, "");
  const parts =
    (YEAR_FIRST.exec(dateText) ?? COMPACT.exec(dateText))?.slice(1) ??
    splitYearLastDate(dateText, columnOrder) ??
    splitNamedMonthDate(dateText);
  const date = parts.map((part) => part?.padStart(2, "0")).join("-");
  if (isIsoDate(date)) return date;
  throw new CellError(`"${text}" is not a date with a four-digit year. Write it as YYYY-MM-DD`);
}

function isIsoDate(text: string): boolean {
  return z.regexes.date.test(text) && text >= "1900";
}

function formatIsoTime(text: string): string {
  const {
    hour = "0",
    rest = ":00",
    period,
    offset = "",
  } = TIME_SUFFIX.exec(text.toUpperCase())?.groups ?? {};
  const fullHour = period ? (Number(hour) % 12) + (period === "PM" ? 12 : 0) : hour;
  return `${String(fullHour).padStart(2, "0")}${rest}${offset.replace("UTC", "Z")}`;
}

/** A time without an offset is in `timeZone`, and a date without a time is the start of that day. */
export function parseTimestamp(
  text: string,
  columnOrder: DateOrder | undefined,
  timeZone: string,
): string {
  const isoText = `${parseDate(text, columnOrder)}T${formatIsoTime(parseShortText(text))}`;
  const timestamp = new Date(parseISO(isoText, { in: tz(timeZone) }).getTime()).toISOString();
  if (!isIsoDate(timestamp.slice(0, 10))) throw new CellError(`"${text}" is out of range`);
  return timestamp;
}
