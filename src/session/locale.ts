import type { Locale } from "@waymark/contract/locale";

import { getLocale, i18n } from "../i18n/i18n";
import { queryClient } from "../offline/query-client";
import { savePreferences } from "../store/preferences.store";

export async function setLocale(locale: Locale): Promise<void> {
  // The server writes some replies in the request's language.
  if (locale !== getLocale()) void queryClient.invalidateQueries({ refetchType: "none" });
  await Promise.all([i18n.changeLanguage(locale), savePreferences({ locale })]);
}
