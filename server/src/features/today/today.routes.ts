import { tz } from "@date-fns/tz";
import { todayEndpoints, UPCOMING_MEETING_DAYS } from "@waymark/contract/today";
import { addDays } from "date-fns/addDays";

import { toZonedDate } from "../../clock";
import type { Actor } from "../../db/scope";
import { defineRoute } from "../../http/route";
import { listOpenActionItems } from "../action-items/action-items.queries";
import { listAttention } from "../attention/attention.service";
import { listMeetingsBetween } from "../meetings/meetings.queries";
import { listDuePlans } from "../plans/plan-lists.queries";
import { countWaitingRequests } from "../requests/requests.queries";
import {
  countUnacknowledgedWarnings,
  getCaseloadCounts,
  listUnacknowledgedWarnings,
} from "./today.queries";

const PREVIEW_LENGTH = 5;

function buildPreview<Item>(items: Item[]) {
  return { items: items.slice(0, PREVIEW_LENGTH), totalCount: items.length };
}

async function getGuidanceSummary(actor: Actor, now: Date) {
  const { today, timeZone } = actor;
  const lastDay = addDays(now, UPCOMING_MEETING_DAYS, { in: tz(timeZone) });
  const [meetings, caseloadCounts, unacknowledgedWarningCount] = await Promise.all([
    listMeetingsBetween(actor, today, toZonedDate(lastDay, timeZone)),
    getCaseloadCounts(actor),
    countUnacknowledgedWarnings(actor, now),
  ]);
  const isToday = ({ at }: { at: Date }) => toZonedDate(at, timeZone) === today;
  return {
    meetings: meetings.filter(isToday),
    upcomingMeetings: meetings.filter((meeting) => !isToday(meeting)),
    ...caseloadCounts,
    unacknowledgedWarningCount,
  };
}

export const todayRoutes = [
  defineRoute(todayEndpoints.getToday, async ({ actor, locale, now }) => {
    const [attention, actionItems, duePlans, waitingRequestCount, guidance] = await Promise.all([
      listAttention({ actor, locale, now }),
      listOpenActionItems(actor),
      listDuePlans(actor),
      countWaitingRequests(actor, now),
      actor.role === "counsellor" ? getGuidanceSummary(actor, now) : null,
    ]);
    const overdueItems = actionItems.filter(({ dueDate }) => dueDate && dueDate < actor.today);
    return {
      date: actor.today,
      attention: buildPreview(attention.items),
      actionItems: { ...buildPreview(actionItems), overdueCount: overdueItems.length },
      duePlans: buildPreview(duePlans),
      waitingRequestCount,
      guidance,
    };
  }),

  defineRoute(todayEndpoints.listWarnings, ({ actor, query, now }) =>
    listUnacknowledgedWarnings(actor, now, query.cursor),
  ),
];
