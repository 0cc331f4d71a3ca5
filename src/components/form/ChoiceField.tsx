import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { colors, spacing, tones } from "../../theme";
import { AppText } from "../ui/AppText";
import type { Option } from "../ui/ChipGroup";
import { Icon, type IconName } from "../ui/Icon";
import { inputStyles } from "../ui/input-styles";
import { Touchable } from "../ui/Touchable";
import { WrapRow } from "../ui/WrapRow";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: (Option<string | boolean> & { icon?: IconName })[];
}

/** Two or three large options side by side. For more, use `ChipField`. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Props<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} {...frame} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={frame.label}>
        <WrapRow minChildWidth={120}>
          {options.map(({ value, label, icon }) => {
            const isSelected = field.value === value;
            const color = isSelected ? colors.primary : colors.text;
            return (
              <Touchable
                key={label}
                role="radio"
                aria-checked={isSelected}
                label={label}
                onPress={() => field.onChange(value)}
                style={[inputStyles.box, styles.option, isSelected && styles.selected]}
              >
                {icon && <Icon name={icon} color={color} size={18} />}
                <AppText variant={isSelected ? "button" : "body"} color={color}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </WrapRow>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, justifyContent: "center", paddingLeft: spacing.tiny },
  selected: { backgroundColor: tones.primary.tint, borderColor: colors.primary },
});
