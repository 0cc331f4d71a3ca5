import { StyleSheet } from "react-native";

import { colors, radii } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const ICON_COLORS = { plain: colors.mutedText, outlined: colors.primary, onBar: colors.onBar };

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  color?: string;
}

export function IconButton({
  icon,
  variant = "plain",
  color = ICON_COLORS[variant],
  style,
  ...touchableProps
}: Props) {
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: radii.control },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.fieldBorder, backgroundColor: colors.card },
  onBar: {
    borderWidth: 1,
    borderColor: colors.barControlBorder,
    backgroundColor: colors.barControl,
  },
});
