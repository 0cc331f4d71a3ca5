import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme";

interface Props {
  /** Gives the children equal widths of at least this many points, scaled with the text size. */
  minChildWidth?: number;
  children: ReactNode;
}

/** Fills a line with its children, such as buttons or tiles, and wraps those that do not fit. */
export function WrapRow({ minChildWidth, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minChildWidth && minChildWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
