import { RISK_INPUT_NAMES } from "@waymark/contract/risk";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { i18n } from "../../i18n/i18n";
import { spacing, tones } from "../../theme";
import { formatDate } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { RowContent } from "../ui/RowContent";
import { BAND_TONES } from "./risk-text";
import type { CurrentRisk } from "./useCurrentRisk";

function describeTrend({ current, previous }: CurrentRisk): string {
  const { t } = i18n;
  if (current.index === null) {
    const missingNames = RISK_INPUT_NAMES.filter((name) => current.inputs[name] === null);
    return t("risk.missing", {
      names: missingNames.map((name) => t(`risk.inputs.${name}`)).join(", "),
    });
  }
  if (!previous || previous.index === null)
    return t("risk.asOf", { date: formatDate(current.date, "short") });

  const change = current.index - previous.index;
  const date = formatDate(previous.date, "short");
  if (change === 0) return t("risk.sameSince", { date });
  return t(change < 0 ? "risk.downSince" : "risk.upSince", { points: Math.abs(change), date });
}

export function RiskHeadline({ risk }: { risk: CurrentRisk }) {
  const { t } = useTranslation();
  const { index, band } = risk.current;
  const tone = band ? BAND_TONES[band] : "neutral";
  return (
    <View accessible style={styles.headline}>
      <RowContent
        leading={
          <AppText variant="hero" color={tones[tone].color} style={styles.index}>
            {index ?? "–"}
          </AppText>
        }
        title={t("risk.title")}
        subtitle={describeTrend(risk)}
        pill={{ text: band ? t(`risk.bands.${band}`) : t("risk.noIndex"), tone }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: -spacing.medium },
  index: { flexShrink: 0 },
});
