import { StyleSheet } from "react-native";

import { colors } from "../../theme";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Pick<TouchableProps, "label" | "onPress" | "write" | "disabled" | "style"> {
  /** Shown instead of `label`, when the label adds context for a screen reader. */
  text?: string;
}

export function LinkButton({ text, style, ...touchableProps }: Props) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText variant="label" color={colors.primary}>
        {text ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { alignItems: "center" } });
