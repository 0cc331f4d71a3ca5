import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones } from "../../theme";
import { AppText } from "./AppText";

/** A circle with initials, a score or a time. */
export function Avatar({ text, tone = "primary" }: { text: string; tone?: Tone }) {
  return (
    <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="label" color={tones[tone].color} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 3,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
