import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../theme";

/** The faint clipped circles behind a bar or a banner. */
export function Circles({ size = 150 }: { size?: number }) {
  const smallSize = size * 0.62;
  return (
    <View style={styles.clip}>
      <View
        style={[
          styles.circle,
          styles.gold,
          { width: size, height: size, top: -size * 0.36, right: -size * 0.14 },
        ]}
      />
      <View
        style={[
          styles.circle,
          styles.light,
          { width: smallSize, height: smallSize, bottom: -smallSize * 0.68 },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  circle: { position: "absolute", borderRadius: radii.round },
  gold: { backgroundColor: colors.goldCircle },
  light: { backgroundColor: colors.lightCircle, left: "30%" },
});
