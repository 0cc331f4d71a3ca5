import type { Intervention, PlanSummary, ReviewOutcome } from "@waymark/contract/plans";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatRelativeDay, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import type { PillProps } from "../ui/Pill";

export const OUTCOME_TONES: Record<ReviewOutcome, Tone> = {
  met: "success",
  improving: "success",
  unchanged: "neutral",
  worse: "danger",
};

export function buildPlanPill({ status, reviewDate, isDue }: PlanSummary): PillProps {
  const day = formatRelativeDay(reviewDate);
  if (status === "ended") return { text: i18n.t("plans.pills.ended", { day }), tone: "neutral" };
  if (isDue) return { text: i18n.t("plans.pills.due", { day }), tone: "warning" };
  return { text: i18n.t("plans.pills.upcoming", { day }), tone: "primary" };
}

export function describePlanAuthor({ authorId, authorName }: PlanSummary, userId: string): string {
  return authorId === userId
    ? i18n.t("plans.byYou")
    : i18n.t("plans.byAuthor", { name: formatStaffName(authorName) });
}

export function describeSource({ source, edited }: Intervention, isAuthor: boolean): string {
  const reader = isAuthor ? "author" : "colleague";
  if (source === "manual") return i18n.t(`plans.sources.manual.${reader}`);
  return edited ? i18n.t(`plans.sources.editedAi.${reader}`) : i18n.t("ai.suggestion");
}

export function describePlanStudent({ studentName, className }: PlanSummary): string {
  return joinDetails(studentName, className);
}
