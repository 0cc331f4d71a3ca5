import * as z from "zod";

export const LOCALES = ["en", "tr"] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const DEFAULT_LOCALE: Locale = "en";

export type LocalisedText = Record<Locale, string>;
