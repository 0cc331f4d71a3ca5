import * as z from "zod";

import type { LocalisedText } from "./locale";
import { withMessage } from "./validation";

export const SCREEN_TIME_CATEGORIES = ["games", "social", "video", "study"] as const;
export type ScreenTimeCategory = (typeof SCREEN_TIME_CATEGORIES)[number];

export const MAX_DAILY_HOURS = 24;

export const TOTAL_HOURS_MESSAGE: LocalisedText = {
  en: "The total must be 24 hours or less.",
  tr: "Toplam en fazla 24 saat olmalı.",
};

const HOURS_PATTERN = /^\d*(\.\d{0,2})?$/;

/** Accepts a comma or a point, with up to two decimals. Blank text is 0, and anything else NaN. */
export function parseHours(input: string | number): number {
  const text = String(input).trim().replace(",", ".");
  return HOURS_PATTERN.test(text) ? Number(`0${text}`) : NaN;
}

/** Sums whole hundredths, because in floating point 1.1 + 5.3 + 9.8 + 7.8 exceeds 24. */
export function sumHours(hours: number[]): number {
  return hours.reduce((total, value) => total + Math.round(value * 100), 0) / 100;
}

const createCategorySchema = <Hours extends z.ZodType>(hours: Hours) =>
  z.object({ games: hours, social: hours, video: hours, study: hours });

export const hoursByCategorySchema = createCategorySchema(z.number());
export type HoursByCategory = z.infer<typeof hoursByCategorySchema>;

const hoursInputSchema = z
  .union([z.number(), z.string()])
  .transform(parseHours)
  .refine((hours) => hours <= MAX_DAILY_HOURS, {
    ...withMessage({
      en: "Enter hours from 0 to 24, such as 1.5 or 0.25.",
      tr: "0 ile 24 arasında bir saat yazın, örneğin 1,5 ya da 0,25.",
    }),
    abort: true,
  });

export const surveyAnswerInputSchema = z.object({
  hoursByCategory: createCategorySchema(hoursInputSchema).refine(
    (hoursByCategory) => sumHours(Object.values(hoursByCategory)) <= MAX_DAILY_HOURS,
    withMessage(TOTAL_HOURS_MESSAGE),
  ),
  bedtimeUse: z.boolean(),
});
export type SurveyAnswerInput = z.input<typeof surveyAnswerInputSchema>;
export type SurveyAnswerValues = z.output<typeof surveyAnswerInputSchema>;
