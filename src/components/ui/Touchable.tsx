import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { WriteState } from "../../hooks/useWrite";
import { sizes } from "../../theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  label: string;
  onPress: () => unknown;
  /** The write that a press starts. The control is disabled offline and while it is pending. */
  write?: WriteState;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({
  label,
  onPress,
  write,
  disabled,
  role = "button",
  style,
  ...pressableProps
}: TouchableProps) {
  const isUnavailable = Boolean(disabled || write?.isOffline);
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      aria-label={label}
      aria-busy={write?.isPending}
      disabled={isUnavailable || write?.isPending}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        isUnavailable && styles.unavailable,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  unavailable: { opacity: 0.45 },
});
