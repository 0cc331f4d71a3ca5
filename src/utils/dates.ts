import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";

import { formatDate } from "./format";

/** Takes and returns a `YYYY-MM-DD` date. */
export function addDaysToDate(date: string, dayCount: number): string {
  return formatDate(addDays(parseISO(date), dayCount), "iso");
}
