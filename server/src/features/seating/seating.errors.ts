import { defineError } from "../../http/errors";

export const GRID_TOO_SMALL = defineError(422, "grid_too_small", {
  en: "grid smaller than class",
  tr: "sıra sayısı sınıf mevcudundan az",
});

export const CLASS_EMPTY = defineError(422, "class_empty", {
  en: "This class has no students to seat.",
  tr: "Bu sınıfta yerleştirilecek öğrenci yok.",
});
