import { colors, tones } from "../../theme";
import { IconButton } from "./IconButton";
import type { TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "label" | "onPress" | "write" | "disabled"> {
  isChecked: boolean;
}

/** A box with its own touch target, for a row that also opens something. See also `OptionRow`. */
export function Checkbox({ isChecked, ...touchableProps }: Props) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? "checkbox" : "square-outline"}
      color={isChecked ? tones.success.color : colors.fieldBorder}
      {...touchableProps}
    />
  );
}
