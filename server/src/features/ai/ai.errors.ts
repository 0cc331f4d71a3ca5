import { defineError } from "../../http/errors";

/** Covers a timeout, an error status and an invalid reply alike. */
export const AI_FAILED = defineError(502, "ai_failed", {
  en: "The AI didn’t give a usable answer.",
  tr: "Yapay zekâ kullanılabilir bir yanıt vermedi.",
});

export const AI_NOT_SET_UP = defineError(503, "ai_not_set_up", {
  en: "AI suggestions are not set up.",
  tr: "Yapay zekâ önerileri kurulmamış.",
});
