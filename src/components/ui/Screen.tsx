import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Read } from "../../hooks/useRead";
import { colors, contentColumn, spacing } from "../../theme";
import { ConnectionBanner } from "./ConnectionBanner";
import { Header, type HeaderProps } from "./Header";
import { ToastBar } from "./ToastBar";

export interface ScreenProps extends HeaderProps {
  /** Pinned under the header. */
  subheader?: ReactNode;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
}

interface Props extends ScreenProps {
  read?: Read<unknown>;
  children: ReactNode;
}

/** The frame of every screen. Most use it through `ReadScreen`, `ListScreen` or `FormScreen`. */
export function Screen({ subheader, footer, read, children, ...header }: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...header} />
      {subheader}
      <ConnectionBanner read={read} />
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {children}
      </View>
      <ToastBar />
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.outline },
  footerContent: {
    ...contentColumn,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
