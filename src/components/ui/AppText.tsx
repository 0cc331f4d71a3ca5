import { Text, type TextProps } from "react-native";

import { colors, type TextVariant, typography } from "../../theme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
}

/** Larger text stops growing sooner, so that no variant outgrows a narrow phone. */
const MAX_SCALED_FONT_SIZE = 56;

export function AppText({ variant = "body", color, style, ...textProps }: Props) {
  const defaultColor =
    variant === "caption" || variant === "small" ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: color ?? defaultColor, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
