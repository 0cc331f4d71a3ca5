import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { colors } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { inputStyles } from "./input-styles";

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  trailingControl?: ReactNode;
  isInvalid?: boolean;
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  icon,
  trailingControl,
  isInvalid,
  isCompact,
  style,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isCompact && inputStyles.compactBox,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.text, inputProps.multiline && inputStyles.multilineText, style]}
        {...inputProps}
      />
      {trailingControl}
    </View>
  );
}
