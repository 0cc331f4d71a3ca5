import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

import { toZonedDate } from "../../server/src/clock";
import type { Dependencies } from "../../server/src/dependencies";
import { CAST_SCHOOLS } from "./cast";

/** Dates and times at Riverside High, counted in days from `now`. */
export function createCalendar(now: Date) {
  const { timeZone } = CAST_SCHOOLS.riverside;
  const getTime = (dayOffset: number, hours = 10, minutes = 0) =>
    new Date(
      +set(addDays(new TZDate(now, timeZone), dayOffset), {
        hours,
        minutes,
        seconds: 0,
        milliseconds: 0,
      }),
    );
  return { getTime, getDate: (dayOffset: number) => toZonedDate(getTime(dayOffset), timeZone) };
}

/** What each feature's demo records are built from, once the roster is imported. */
export interface DemoContext
  extends ReturnType<typeof createCalendar>, Pick<Dependencies, "ownerDb"> {
  /** The uuid of a school, class or person: a cast key, or an id such as `class9A-student3`. */
  getId: (platformId: string) => string;
}

export async function createDemoContext({ ownerDb, clock }: Dependencies): Promise<DemoContext> {
  const { rows } = await ownerDb.$client.query<{ platform_id: string; id: string }>(`
    select platform_id, id from schools
    union all select platform_id, id from classes
    union all select platform_id, id from users`);
  const ids = new Map(rows.map((row) => [row.platform_id, row.id]));
  const getId = (platformId: string) => {
    const id = ids.get(platformId);
    if (!id) throw new Error(`platformId "${platformId}" is not in the demo roster`);
    return id;
  };
  return { ownerDb, getId, ...createCalendar(clock.getTime()) };
}
