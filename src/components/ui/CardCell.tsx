import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../theme";
import { CARD_PADDING } from "./Card";

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualised list still looks like one card. */
export function CardCell({ isFirst, isLast, children }: Props) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: CARD_PADDING,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderColor: colors.outline },
});
