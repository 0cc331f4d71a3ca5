import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsAppActive } from "../../hooks/useIsAppActive";
import { colors, contentColumn, radii, spacing } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  onClose: () => void;
  /** For a searchable list, whose height must not jump as it filters. */
  isFullHeight?: boolean;
  /** A `ScrollBody` or a `RowList`. */
  children: ReactNode;
}

/** A modal panel at the foot of the screen. Render it only while it is open. */
export function Sheet({ title, onClose, isFullHeight, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // iOS blurs the app switcher's preview of the screen, but not of a modal above it.
  const isAppActive = useIsAppActive();
  return (
    // Not animated: iOS cannot present a second modal while the first is still animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.large }]}
      >
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            !isAppActive && styles.hidden,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </View>
        {!isFullHeight && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first in focus order and last on screen.
  backdrop: { flex: 1, flexDirection: "column-reverse", backgroundColor: colors.backdrop },
  outside: { flex: 1 },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  hidden: { opacity: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.medium,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.small,
    marginBottom: -spacing.small,
  },
  title: { flex: 1 },
});
