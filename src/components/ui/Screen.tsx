import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardStickyView } from "react-native-keyboard-controller";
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
  /** The body then makes room for the keyboard itself, and only the footer moves above it. */
  hasKeyboardAwareBody?: boolean;
  /** Reports the height of the footer and the toast together. */
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The frame of every screen. Most use it through `ReadScreen`, `ListScreen` or `FormScreen`. */
export function Screen({
  subheader,
  footer,
  read,
  hasKeyboardAwareBody = false,
  onFooterHeightChange,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={!hasKeyboardAwareBody}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...header} />
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {subheader}
        <ConnectionBanner read={read} />
        <View style={styles.body}>{children}</View>
        <KeyboardStickyView
          enabled={hasKeyboardAwareBody}
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) =>
            onFooterHeightChange?.(nativeEvent.layout.height - bottomInset)
          }
        >
          <ToastBar />
          <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
            {footer ? <View style={styles.footerContent}>{footer}</View> : null}
          </View>
        </KeyboardStickyView>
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
