import { tz } from "@date-fns/tz";
import { DELETION_DEADLINE_DAYS } from "@waymark/contract/privacy";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { toZonedDate } from "../../clock";

/** `daysLeft` is negative once the request is overdue. */
export function getDeletionDeadline(requestedAt: Date, now: Date, timeZone: string) {
  const inSchoolZone = { in: tz(timeZone) };
  const dueAt = addDays(requestedAt, DELETION_DEADLINE_DAYS, inSchoolZone);
  return {
    dueDate: toZonedDate(dueAt, timeZone),
    daysLeft: differenceInCalendarDays(dueAt, now, inSchoolZone),
  };
}
