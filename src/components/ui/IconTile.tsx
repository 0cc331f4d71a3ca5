import { StyleSheet, View } from "react-native";

import { radii, type Tone, tones } from "../../theme";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone = "primary" }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].color} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.chip,
    alignItems: "center",
    justifyContent: "center",
  },
});
