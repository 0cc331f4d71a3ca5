import { tz } from "@date-fns/tz";
import { formatISO } from "date-fns/formatISO";

export interface Clock {
  getTime: () => Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function toZonedDate(instant: Date, timeZone: string): string {
  return formatISO(instant, { representation: "date", in: tz(timeZone) });
}
