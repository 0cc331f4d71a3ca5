import type { Today } from "@waymark/contract/today";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { openListTab } from "../../hooks/useListFilters";
import type { Tone } from "../../theme";
import { FigureTile, MIN_TILE_WIDTH } from "../ui/FigureTile";
import { WrapRow } from "../ui/WrapRow";

const getCountTone = (count: number, tone: Tone): Tone => (count > 0 ? tone : "success");

/** Each figure opens the list that it counts. */
export function TodayFigures({ today }: { today: Today }) {
  const { t } = useTranslation();
  const { guidance, actionItems, duePlans, waitingRequestCount } = today;

  if (!guidance) {
    return (
      <WrapRow minChildWidth={MIN_TILE_WIDTH}>
        <FigureTile
          value={actionItems.totalCount}
          label={t("today.toDo")}
          caption={t("today.overdueCount", { count: actionItems.overdueCount })}
          tone={actionItems.overdueCount > 0 ? "danger" : "primary"}
          onPress={() => router.push("/action-items")}
        />
        <FigureTile
          value={duePlans.totalCount}
          label={t("today.plans", { count: duePlans.totalCount })}
          caption={t("today.dueForReview")}
          tone={getCountTone(duePlans.totalCount, "warning")}
          onPress={() => openListTab("/staff/plans")}
        />
        <FigureTile
          value={waitingRequestCount}
          label={t("today.referrals", { count: waitingRequestCount })}
          caption={t("requests.statuses.waiting")}
          tone="primary"
          onPress={() => router.push("/requests")}
        />
      </WrapRow>
    );
  }

  return (
    <WrapRow minChildWidth={MIN_TILE_WIDTH}>
      <FigureTile
        value={waitingRequestCount}
        label={t("today.requests", { count: waitingRequestCount })}
        caption={t("requests.statuses.waiting")}
        tone={getCountTone(waitingRequestCount, "danger")}
        onPress={() => router.push("/requests")}
      />
      <FigureTile
        value={guidance.openCaseCount}
        label={t("today.openCases", { count: guidance.openCaseCount })}
        caption={t("today.overdueCount", { count: guidance.overdueItemCount })}
        tone="primary"
        onPress={() => openListTab("/staff/cases")}
      />
      <FigureTile
        value={guidance.unacknowledgedWarningCount}
        label={t("today.warnings", { count: guidance.unacknowledgedWarningCount })}
        caption={t("today.unanswered")}
        tone={getCountTone(guidance.unacknowledgedWarningCount, "warning")}
        onPress={() => router.push("/warnings")}
      />
    </WrapRow>
  );
}
