import type { Locale, LocalisedText } from "@waymark/contract/locale";
import type { RiskInputName } from "@waymark/contract/risk";

import type { Reason } from "./attention.rules";

const INPUT_NAMES: Record<RiskInputName, LocalisedText> = {
  attendance: { en: "Attendance", tr: "Devam" },
  gradeAvg: { en: "Grades", tr: "Notlar" },
  selAvg: { en: "SEL", tr: "SDÖ" },
};

const NUMBER_FORMATS: Record<Locale, Intl.NumberFormat> = {
  en: new Intl.NumberFormat("en", { maximumSignificantDigits: 3 }),
  tr: new Intl.NumberFormat("tr", { maximumSignificantDigits: 3 }),
};

/** A fall in grades is given on the school's `gradeScale`. */
export function describeReason(reason: Reason, locale: Locale, gradeScale: number): string {
  const numberFormat = NUMBER_FORMATS[locale];
  switch (reason.kind) {
    case "underCritical":
    case "underTarget": {
      // Rounding down keeps 89.96, which is flagged, from reading as 90.
      const percent = numberFormat.format(Math.floor(reason.value * 10) / 10);
      return { en: `Attendance ${percent}%`, tr: `Devam %${percent}` }[locale];
    }
    case "underPassMark":
      return { en: "Grades under pass mark", tr: "Notlar geçme notunun altında" }[locale];
    case "fell": {
      const name = INPUT_NAMES[reason.input][locale];
      const fall = reason.input === "gradeAvg" ? (reason.value * gradeScale) / 100 : reason.value;
      const points = numberFormat.format(fall);
      return { en: `${name} fell ${points}`, tr: `${name} ${points} düştü` }[locale];
    }
    case "indexRose":
      return { en: `Index rose ${reason.value}`, tr: `Endeks ${reason.value} arttı` }[locale];
    case "highBand":
      return { en: "High risk", tr: "Yüksek risk" }[locale];
    case "mediumBand":
      return { en: "Medium risk", tr: "Orta risk" }[locale];
  }
}
