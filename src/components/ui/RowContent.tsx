import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme";
import { preventClassNameBreaks } from "../../utils/format";
import { AppText } from "./AppText";
import { Pill, type PillProps } from "./Pill";

/** Below this width, scaled with the text size, the pill moves under the text. */
const MIN_TEXT_WIDTH = 140;

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  /** Cuts off a title that is free text. */
  titleLineCount?: number;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  pill?: PillProps | null | false;
}

export function describeRow({ title, subtitle, pill }: RowContentProps): string {
  return [title, subtitle, pill && pill.text].filter(Boolean).join(", ");
}

export function RowContent({
  title,
  subtitle,
  titleLineCount,
  leading,
  pill,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.content}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="strong" numberOfLines={titleLineCount}>
            {preventClassNameBreaks(title)}
          </AppText>
          {subtitle ? (
            <AppText variant="caption">{preventClassNameBreaks(subtitle)}</AppText>
          ) : null}
        </View>
        {pill && <Pill {...pill} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
