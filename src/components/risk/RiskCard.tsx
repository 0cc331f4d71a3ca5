import { BAND_MAXIMUMS, RISK_BANDS, type RiskSnapshot } from "@waymark/contract/risk";
import { useTranslation } from "react-i18next";

import { colors, tones } from "../../theme";
import { formatDate } from "../../utils/format";
import { LineChart } from "../charts/LineChart";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { BAND_TONES, buildRiskPill } from "./risk-text";
import { RiskHeadline } from "./RiskHeadline";
import { RiskInputTiles } from "./RiskInputTiles";
import { useCurrentRisk } from "./useCurrentRisk";

const TICKS = [0, ...RISK_BANDS.map((band) => BAND_MAXIMUMS[band])];
const ZONE_COLORS = RISK_BANDS.map((band) => tones[BAND_TONES[band]].tint);

interface Props {
  /** Oldest first. */
  history: RiskSnapshot[];
  hasChart?: boolean;
  hasInputs?: boolean;
}

/** The current index and band, with the graph over time and the flagged inputs. */
export function RiskCard({ history, hasChart = true, hasInputs = true }: Props) {
  const { t } = useTranslation();
  const risk = useCurrentRisk(history);
  if (!risk) {
    return (
      <Card>
        <Footnote icon="pulse-outline" text={t("risk.emptyText")} />
      </Card>
    );
  }

  const points = history.map(
    (snapshot) => `${formatDate(snapshot.date, "short")}: ${buildRiskPill(snapshot).text}`,
  );
  return (
    <Card>
      <RiskHeadline risk={risk} />
      {hasChart && history.some((snapshot) => snapshot.index !== null) && (
        <LineChart
          description={t("risk.chart", { points: points.join("; ") })}
          dates={history.map((snapshot) => snapshot.date)}
          series={[{ color: colors.primary, values: history.map((snapshot) => snapshot.index) }]}
          ticks={TICKS}
          zoneColors={ZONE_COLORS}
        />
      )}
      {hasInputs && <RiskInputTiles risk={risk} />}
    </Card>
  );
}
