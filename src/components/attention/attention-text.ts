import type { AttentionItem, GuidanceStatus } from "@waymark/contract/attention";

import { i18n } from "../../i18n/i18n";
import { capitaliseText, formatDate, joinDetails } from "../../utils/format";

const DAYS_PER_WEEK = 7;
const MAX_REASON_LINES = 3;

function describeLastMeeting(dayCount: number | null): string {
  if (dayCount === null) return i18n.t("attention.neverSeen");
  if (dayCount === 0) return i18n.t("attention.seenToday");
  if (dayCount < 2 * DAYS_PER_WEEK) return i18n.t("attention.seenDaysAgo", { count: dayCount });
  return i18n.t("attention.seenWeeksAgo", { weeks: Math.floor(dayCount / DAYS_PER_WEEK) });
}

function describeGuidance({ daysSinceMeeting, caseId, setAside }: GuidanceStatus): string {
  if (setAside?.until) {
    return i18n.t("attention.returnsOn", { date: formatDate(setAside.until, "medium") });
  }
  if (setAside) return i18n.t("attention.returnsIfWorse");
  return joinDetails(describeLastMeeting(daysSinceMeeting), caseId && i18n.t("attention.caseOpen"));
}

/** "Attendance 64% · never seen". */
export function describeBriefly({ reasons, guidance }: AttentionItem): string {
  return joinDetails(reasons[0], guidance && describeGuidance(guidance));
}

/** The first reasons on a line each, then a line with the number left out and the guidance status. */
export function describeInLines({ reasons, guidance }: AttentionItem): string {
  const omittedCount = reasons.length - MAX_REASON_LINES;
  const lastLine = joinDetails(
    omittedCount > 0 && i18n.t("attention.moreReasons", { omittedCount }),
    guidance && describeGuidance(guidance),
  );
  return [...reasons.slice(0, MAX_REASON_LINES), capitaliseText(lastLine)]
    .filter(Boolean)
    .join("\n");
}
