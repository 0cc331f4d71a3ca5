import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { IconButton } from "./IconButton";
import type { TouchableProps } from "./Touchable";

type StepButton = Pick<TouchableProps, "label" | "onPress" | "disabled">;

interface Props {
  decrement: StepButton;
  increment: StepButton;
  /** The current value, as text or as an input. */
  children: ReactNode;
}

export function Stepper({ decrement, increment, children }: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton variant="outlined" icon="remove" {...decrement} />
      {children}
      <IconButton variant="outlined" icon="add" {...increment} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.tiny },
});
