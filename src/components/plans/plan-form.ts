import { planContentSchema } from "@waymark/contract/plans";
import { addWeeks } from "date-fns/addWeeks";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod";

import { formatDate } from "../../utils/format";

const DEFAULT_REVIEW_INTERVAL_WEEKS = 4;

const pendingSuggestionSchema = z.object({ text: z.string(), originalText: z.string() });
type PendingSuggestion = z.infer<typeof pendingSuggestionSchema>;

export const planFormSchema = planContentSchema.extend({
  /** Part of the form so that the draft keeps a rewording. They are never sent with the plan. */
  pendingSuggestions: z.array(pendingSuggestionSchema),
});
export type PlanFormValues = z.infer<typeof planFormSchema>;

export function isReworded({ text, originalText }: PendingSuggestion): boolean {
  return text.trim() !== originalText;
}

export function getDefaultReviewDate(today: string): string {
  return formatDate(addWeeks(parseISO(today), DEFAULT_REVIEW_INTERVAL_WEEKS), "iso");
}
