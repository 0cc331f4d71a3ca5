import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../theme";
import { Card } from "./Card";

const LINE_WIDTHS = ["45%", "90%", "70%"] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const card = (
    <Card>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </Card>
  );
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {card}
      {card}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.medium },
  line: { height: 16, borderRadius: radii.round, backgroundColor: tones.neutral.tint },
});
