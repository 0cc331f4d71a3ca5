import { colors, tones } from "../../theme";
import { Icon } from "./Icon";
import { describeRow, RowContent, type RowContentProps } from "./RowContent";
import { Touchable, type TouchableProps } from "./Touchable";

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
} as const;

interface Props
  extends Omit<RowContentProps, "leading">, Pick<TouchableProps, "onPress" | "write" | "disabled"> {
  role: keyof typeof ICONS;
  isChecked: boolean;
}

/** A row that is itself a checkbox or a radio button. */
export function OptionRow({ role, isChecked, onPress, write, disabled, ...content }: Props) {
  const icon = (
    <Icon
      name={ICONS[role][isChecked ? "checked" : "unchecked"]}
      color={isChecked ? tones.success.color : colors.fieldBorder}
      size={22}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      label={describeRow(content)}
      onPress={onPress}
      write={write}
      disabled={disabled}
    >
      <RowContent leading={icon} {...content} />
    </Touchable>
  );
}
