import type { Locale } from "@waymark/contract/locale";

export function getCareersSection(_studentId: string, _locale: Locale) {
  return Promise.resolve({});
}
