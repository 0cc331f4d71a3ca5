import type { Locale } from "@waymark/contract/locale";

import { i18n } from "../i18n/i18n";
import { savePreferences } from "../store/preferences.store";

export async function setLocale(locale: Locale): Promise<void> {
  await Promise.all([i18n.changeLanguage(locale), savePreferences({ locale })]);
}
