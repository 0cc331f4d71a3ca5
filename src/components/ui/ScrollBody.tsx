import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { contentColumn, spacing } from "../../theme";

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, padding: spacing.gutter },
  spaced: { gap: spacing.medium },
});

export const SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: "handled",
  // A hardware keyboard can then scroll content that holds no control.
  tabIndex: 0,
} satisfies ScrollViewProps;

export function ScrollBody(props: ScrollViewProps) {
  return (
    <ScrollView
      {...SCROLL_PROPS}
      contentContainerStyle={[styles.content, styles.spaced]}
      {...props}
    />
  );
}
