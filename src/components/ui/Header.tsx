import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "../../theme";
import { goBack } from "../../utils/navigation";
import { AppText } from "./AppText";
import { Circles } from "./Circles";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import type { TouchableProps } from "./Touchable";

/** The bar does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: no back button, and Settings on the right. */
  isHome?: boolean;
  action?: (Pick<TouchableProps, "label" | "onPress" | "write"> & { icon: IconName }) | false;
}

export function Header({ title, subtitle, isHome, action }: HeaderProps) {
  const { t } = useTranslation();
  const textProps = {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    numberOfLines: 2,
    style: !isHome && styles.centred,
  };
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.bar}>
      <Circles />
      <View style={styles.content}>
        {!isHome && (
          <IconButton variant="onBar" icon="arrow-back" label={t("common.back")} onPress={goBack} />
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color={colors.onBar} {...textProps}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={colors.gold} {...textProps}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action && <IconButton variant="onBar" {...action} />}
        {isHome && (
          <IconButton
            variant="onBar"
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => router.push("/settings")}
          />
        )}
        {!isHome && !action && <View style={styles.spacer} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primary },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  titles: { flex: 1 },
  centred: { textAlign: "center" },
  spacer: { width: sizes.touchTarget },
});
