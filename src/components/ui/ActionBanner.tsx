import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, tones } from "../../theme";
import { AppText } from "./AppText";
import { CARD_PADDING } from "./Card";
import { Circles } from "./Circles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  onPress: () => void;
}

/** The green invitation to a screen's suggested next action. */
export function ActionBanner({ icon, title, text, onPress }: Props) {
  return (
    <Touchable label={`${title}, ${text}`} onPress={onPress} style={styles.banner}>
      <Circles />
      <Icon name={icon} color={colors.onBar} size={26} />
      <View style={styles.text}>
        <AppText variant="button" color={colors.onBar}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.onBar}>
          {text}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.onBar} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.medium,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    backgroundColor: tones.success.color,
    overflow: "hidden",
  },
  text: { flex: 1 },
});
