import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, spacing } from "../../theme";

export const CARD_PADDING = 14;

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: CARD_PADDING,
    gap: spacing.medium,
  },
});
