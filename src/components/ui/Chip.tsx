import { StyleSheet } from "react-native";

import { colors, radii, tones } from "../../theme";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "label" | "onPress"> {
  isSelected: boolean;
  /** `checkbox` for a filter that toggles on its own. */
  role?: "radio" | "checkbox";
}

export function Chip({ isSelected, role = "radio", ...touchableProps }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="chip" color={isSelected ? colors.onBar : colors.text}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    alignItems: "center",
    paddingHorizontal: 14,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: tones.success.color, borderColor: tones.success.color },
});
