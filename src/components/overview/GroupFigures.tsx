import type { GroupSummary } from "@waymark/contract/overview";
import { RISK_BANDS } from "@waymark/contract/risk";
import { useTranslation } from "react-i18next";

import { formatPercent } from "../../utils/format";
import { BAND_TONES } from "../risk/risk-text";
import { FigureTile, MIN_TILE_WIDTH } from "../ui/FigureTile";
import { WrapRow } from "../ui/WrapRow";
import { countBanded, getCurrentBands } from "./band-counts";

export function GroupFigures({ group }: { group: GroupSummary }) {
  const { t } = useTranslation();
  const { surveyCount: totalCount, answeredSurveyCount: answeredCount } = group;
  const bands = getCurrentBands(group);
  const unbandedCount = group.studentCount - countBanded(bands);
  const surveyResponse =
    totalCount > 0
      ? {
          value: formatPercent(Math.round((answeredCount * 100) / totalCount)),
          caption: t("overview.surveysAnswered", { answeredCount, totalCount }),
        }
      : { value: "–", caption: t("overview.noSurveys") };

  return (
    <WrapRow minChildWidth={MIN_TILE_WIDTH}>
      {RISK_BANDS.map((band) => (
        <FigureTile
          key={band}
          value={bands[band]}
          label={t(`risk.bands.${band}`)}
          tone={BAND_TONES[band]}
        />
      ))}
      <FigureTile
        value={group.studentCount}
        label={t("overview.students")}
        caption={
          unbandedCount > 0
            ? t("overview.withoutIndex", { studentCount: unbandedCount })
            : undefined
        }
        tone="primary"
      />
      <FigureTile value={group.openCaseCount} label={t("overview.openCases")} tone="primary" />
      <FigureTile {...surveyResponse} label={t("overview.surveys")} tone="primary" />
    </WrapRow>
  );
}
