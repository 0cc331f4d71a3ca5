import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors, contentColumn, radii, sizes, spacing } from "../../theme";
import { AppText } from "../ui/AppText";
import { Circles } from "../ui/Circles";

/** Keeps the focused field's error and the next control above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface Props {
  title: string;
  topBar?: ReactNode;
  children: ReactNode;
}

/** The branded frame of the screens shown before the user's home. */
export function WelcomeFrame({ title, topBar, children }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" edges={["top", "left", "right"]} style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View>
          <Circles size={240} />
          <View style={styles.hero}>
            <View style={styles.topBar}>{topBar}</View>
            <AppText variant="figure" color={colors.onBar} style={styles.wordmark}>
              WAY
              <AppText variant="figure" color={colors.gold}>
                MARK
              </AppText>
            </AppText>
            <View style={styles.rule} />
            <AppText variant="display" color={colors.onBar} maxFontSizeMultiplier={1.2}>
              {t("auth.tagline")}
            </AppText>
          </View>
        </View>
        <SafeAreaView edges={["bottom"]} style={styles.sheet}>
          <AppText role="heading" variant="figure" color={colors.primary}>
            {title}
          </AppText>
          {children}
        </SafeAreaView>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  hero: {
    ...contentColumn,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.gutter,
    paddingBottom: 40 + radii.sheet,
  },
  topBar: { minHeight: sizes.touchTarget, marginBottom: 20, flexDirection: "row" },
  wordmark: { letterSpacing: 4 },
  rule: {
    width: 44,
    height: 3,
    marginTop: 10,
    marginBottom: spacing.large,
    backgroundColor: colors.gold,
  },
  sheet: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.gutter,
    marginTop: -radii.sheet,
    padding: spacing.large,
    paddingBottom: spacing.medium,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
