import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { dismissToast, useToastStore } from "../../store/toast.store";
import { spacing, tones } from "../../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const DURATIONS_MS = { success: 4_000, danger: 20_000 };

/** Takes its own space at the foot of the screen, so it covers nothing. */
export function ToastBar() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.shownAt + DURATIONS_MS[toast.tone] - Date.now());
    return () => {
      clearTimeout(timer);
      // A confirmation follows the user to the next screen. An error belongs to this one.
      if (toast.tone === "danger" && useToastStore.getState().toast === toast) dismissToast();
    };
  }, [toast]);

  if (!toast) return null;
  const { color, tint } = tones[toast.tone];
  const isError = toast.tone === "danger";
  return (
    <View role={isError ? "alert" : "status"} style={[styles.bar, { backgroundColor: tint }]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={color} />
      <AppText variant="chip" color={color} style={styles.text}>
        {toast.text}
      </AppText>
      <IconButton
        icon="close"
        color={color}
        label={t("common.hideMessage")}
        onPress={dismissToast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
  text: { flex: 1, paddingVertical: spacing.small },
});
