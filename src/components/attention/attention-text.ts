import type { GuidanceStatus } from "@waymark/contract/attention";

import { i18n } from "../../i18n/i18n";
import { formatDate, joinDetails } from "../../utils/format";

const DAYS_PER_WEEK = 7;

function describeLastMeeting(dayCount: number | null): string {
  if (dayCount === null) return i18n.t("attention.neverSeen");
  if (dayCount === 0) return i18n.t("attention.seenToday");
  if (dayCount < 2 * DAYS_PER_WEEK) return i18n.t("attention.seenDaysAgo", { count: dayCount });
  return i18n.t("attention.seenWeeksAgo", { weeks: Math.floor(dayCount / DAYS_PER_WEEK) });
}

export function describeGuidance({ daysSinceMeeting, caseId, setAside }: GuidanceStatus): string {
  if (setAside?.until) {
    return i18n.t("attention.returnsOn", { date: formatDate(setAside.until, "medium") });
  }
  if (setAside) return i18n.t("attention.returnsIfWorse");
  return joinDetails(describeLastMeeting(daysSinceMeeting), caseId && i18n.t("attention.caseOpen"));
}
