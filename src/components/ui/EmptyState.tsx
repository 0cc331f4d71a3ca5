import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, type Tone, tones } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says why it is empty, or what to do next. */
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone = "warning", children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} color={tones[tone].color} size={38} />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.mutedText} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.medium,
    padding: spacing.large,
  },
  circle: {
    width: 88,
    height: 88,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { textAlign: "center" },
});
