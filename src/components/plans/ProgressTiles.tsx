import type { PlanProgress } from "@waymark/contract/plans";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { formatDate } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { FigureTile, MIN_TILE_WIDTH } from "../ui/FigureTile";
import { WrapRow } from "../ui/WrapRow";
import { describeMetricChange, PROGRESS_METRICS } from "./progress-text";

export function ProgressTiles({ progress: { baseline, latest } }: { progress: PlanProgress }) {
  const { t } = useTranslation();
  const { gradeScale } = useMe().school;
  if (!baseline) return <AppText variant="caption">{t("plans.progress.noFigures")}</AppText>;

  const baselineDate = formatDate(baseline.date);
  return (
    <>
      <WrapRow minChildWidth={MIN_TILE_WIDTH}>
        {PROGRESS_METRICS.map((metric) => (
          <FigureTile
            key={metric}
            label={metric === "index" ? t("plans.progress.index") : t(`risk.inputs.${metric}`)}
            {...describeMetricChange(metric, { baseline, latest }, gradeScale)}
          />
        ))}
      </WrapRow>
      <AppText variant="caption">
        {latest
          ? t("plans.progress.compared", { baselineDate, latestDate: formatDate(latest.date) })
          : t("plans.progress.baselineOnly", { baselineDate })}
      </AppText>
    </>
  );
}
