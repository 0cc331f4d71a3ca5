import { type Locale, LOCALES } from "@waymark/contract/locale";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LOCALE_NAMES } from "../../i18n/i18n";
import { setLocale } from "../../session/locale";
import { useSignInStore } from "../../store/sign-in.store";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

function pickLocale(locale: Locale): Promise<void> {
  useSignInStore.setState({ pickedLocale: locale });
  return setLocale(locale);
}

export function LanguageToggle() {
  const { t, i18n } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("settings.language")} style={styles.toggle}>
      {LOCALES.map((locale) => {
        const isSelected = i18n.language === locale;
        return (
          <Touchable
            key={locale}
            role="radio"
            aria-checked={isSelected}
            label={LOCALE_NAMES[locale]}
            onPress={() => pickLocale(locale)}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? colors.gold : colors.onBar}>
                {locale.toUpperCase()}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", gap: spacing.small, marginLeft: "auto" },
  option: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.barControlBorder,
  },
  selected: { borderColor: colors.gold },
});
