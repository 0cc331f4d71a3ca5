import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, tones } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface PillProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ text, tone, icon }: PillProps) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tiny,
    maxWidth: "100%",
    borderRadius: radii.round,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
});
