import type { Plan } from "@waymark/contract/plans";
import { useState } from "react";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import { addDaysToDate } from "../../utils/dates";
import { DEFAULT_REVIEW_INTERVAL_DAYS, planFormSchema } from "./plan-form";

export function usePlanForm(plan: Plan | undefined, today: string) {
  const [defaultReviewDate] = useState(() => addDaysToDate(today, DEFAULT_REVIEW_INTERVAL_DAYS));
  return useSchemaForm(planFormSchema, {
    goals: plan?.goals ?? "",
    interventions: plan?.interventions ?? [],
    reviewDate: plan?.reviewDate ?? defaultReviewDate,
    pendingSuggestions: [],
  });
}
