import { SCREEN_TIME_CATEGORIES } from "@waymark/contract/screen-time";
import type { ScreenTimePoint } from "@waymark/contract/surveys";
import { useTranslation } from "react-i18next";

import { i18n } from "../../i18n/i18n";
import { colors, tones } from "../../theme";
import { formatDate } from "../../utils/format";
import { LineChart } from "../charts/LineChart";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { SectionHeader } from "../ui/SectionHeader";
import { HoursTiles } from "./HoursTiles";
import { CATEGORY_STYLES, formatHours } from "./survey-text";

const ZONE_COLORS = [colors.page, tones.neutral.tint];

/** Three whole-hour ticks that cover the largest value. */
function buildTicks(points: ScreenTimePoint[]): number[] {
  const maxHours = Math.max(1, ...points.flatMap((point) => Object.values(point.hoursByCategory)));
  const step = Math.ceil(maxHours / 2);
  return [0, step, 2 * step];
}

function describePoint({ date, hoursByCategory }: ScreenTimePoint): string {
  const parts = SCREEN_TIME_CATEGORIES.map(
    (category) =>
      `${i18n.t(`surveys.categories.${category}`)} ${formatHours(hoursByCategory[category])}`,
  );
  return `${formatDate(date)}: ${parts.join(", ")}`;
}

/** A line per category. The tiles under it give the latest hours and serve as its legend. */
export function ScreenTimeChart({ points }: { points: ScreenTimePoint[] }) {
  const { t } = useTranslation();
  const latestPoint = points.at(-1);
  if (!latestPoint) return null;
  return (
    <>
      <SectionHeader title={t("surveys.overTime")} />
      <Card>
        <LineChart
          description={t("surveys.chart", { points: points.map(describePoint).join("; ") })}
          dates={points.map((point) => point.date)}
          series={SCREEN_TIME_CATEGORIES.map((category) => ({
            color: tones[CATEGORY_STYLES[category].tone].color,
            values: points.map((point) => point.hoursByCategory[category]),
          }))}
          ticks={buildTicks(points)}
          zoneColors={ZONE_COLORS}
        />
        <HoursTiles hoursByCategory={latestPoint.hoursByCategory} />
        <Footnote icon="information-circle-outline" text={t("surveys.chartHint")} />
      </Card>
    </>
  );
}
