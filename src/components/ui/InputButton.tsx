import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { inputStyles } from "./input-styles";
import type { TextBoxProps } from "./TextBox";
import { Touchable } from "./Touchable";

interface Props extends Pick<
  TextBoxProps,
  "label" | "icon" | "value" | "placeholder" | "trailingControl" | "isInvalid" | "isCompact"
> {
  onPress: () => void;
}

/** Looks like a text box and opens a picker or a search screen. */
export function InputButton({
  label,
  icon,
  value,
  placeholder = label,
  trailingControl,
  isInvalid,
  isCompact,
  onPress,
}: Props) {
  return (
    <View
      style={[
        inputStyles.box,
        isCompact && inputStyles.compactBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      <Touchable
        label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        style={styles.button}
      >
        {icon && <Icon name={icon} />}
        <AppText color={value ? colors.text : colors.mutedText}>{value || placeholder}</AppText>
      </Touchable>
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "flex-start",
    gap: spacing.small,
  },
});
