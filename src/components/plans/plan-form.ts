import { planContentSchema } from "@waymark/contract/plans";
import * as z from "zod";

export const DEFAULT_REVIEW_INTERVAL_DAYS = 28;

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
