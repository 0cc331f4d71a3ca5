import type { Plan } from "@waymark/contract/plans";
import { useState } from "react";

import { useSchemaForm } from "../../hooks/useSchemaForm";
import { addDaysToDate } from "../../utils/dates";
import { DEFAULT_REVIEW_INTERVAL_DAYS, planFormSchema } from "./plan-form";

/** Follows `plan` only until the first edit: new `values` would overwrite edited field arrays. */
export function usePlanForm(plan: Plan | undefined, today: string) {
  const [defaultReviewDate] = useState(() => addDaysToDate(today, DEFAULT_REVIEW_INTERVAL_DAYS));
  const [basePlan, setBasePlan] = useState(plan);
  const form = useSchemaForm(planFormSchema, {
    goals: basePlan?.goals ?? "",
    interventions: basePlan?.interventions ?? [],
    reviewDate: basePlan?.reviewDate ?? defaultReviewDate,
    pendingSuggestions: [],
  });
  if (!form.formState.isDirty && basePlan !== plan) setBasePlan(plan);
  return form;
}
