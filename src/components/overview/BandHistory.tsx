import type { BandCounts } from "@waymark/contract/overview";
import { RISK_BANDS } from "@waymark/contract/risk";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../theme";
import { formatDate } from "../../utils/format";
import { BAND_TONES } from "../risk/risk-text";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { countBanded, describeBands } from "./band-counts";

interface Props {
  dates: string[];
  /** One entry per date. */
  history: BandCounts[];
}

/** A stacked bar per month, with its counts in words above it. Months with no data are omitted. */
export function BandHistory({ dates, history }: Props) {
  const { t } = useTranslation();
  const months = dates.flatMap((date, index) => {
    const counts = history[index];
    return counts && countBanded(counts) > 0 ? { date, counts } : [];
  });
  return (
    <Card>
      {months.length === 0 && <AppText variant="caption">{t("overview.noBands")}</AppText>}
      {months.map(({ date, counts }) => (
        <View key={date} accessible style={styles.month}>
          <View style={styles.labels}>
            <AppText variant="chip">{formatDate(date, "month")}</AppText>
            <AppText variant="small">{describeBands(counts)}</AppText>
          </View>
          <View style={styles.bar}>
            {RISK_BANDS.filter((band) => counts[band] > 0).map((band) => (
              <View
                key={band}
                style={[
                  styles.segment,
                  { flex: counts[band], backgroundColor: tones[BAND_TONES[band]].color },
                ]}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.tiny },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  bar: { flexDirection: "row", gap: 2, height: 10, borderRadius: radii.round, overflow: "hidden" },
  segment: { minWidth: spacing.tiny },
});
