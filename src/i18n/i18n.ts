import { DEFAULT_LOCALE, type Locale, localeSchema } from "@waymark/contract/locale";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";
import { tr } from "./tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = { en: "English", tr: "Türkçe" };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: localeSchema.catch(DEFAULT_LOCALE).parse(getLocales()[0].languageCode),
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return i18n.language as Locale;
}
