import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** Opens a tab with its default filters, so that an earlier search cannot hide counted records. */
export function openListTab(pathname: "/staff/cases" | "/staff/plans"): void {
  router.navigate({ pathname, params: { resetAt: Date.now() } });
}

/** The filters of a tab's list. They persist across tab switches until `openListTab` resets them. */
export function useListFilters<Filters extends object>(defaultFilters: Filters) {
  const { resetAt } = useLocalSearchParams<{ resetAt?: string }>();
  const [appliedResetAt, setAppliedResetAt] = useState(resetAt);
  const [filters, setFilters] = useState(defaultFilters);

  if (resetAt && resetAt !== appliedResetAt) {
    setAppliedResetAt(resetAt);
    setFilters(defaultFilters);
  }

  const changeFilters = (changes: Partial<Filters>) =>
    setFilters((current) => ({ ...current, ...changes }));
  return [filters, changeFilters] as const;
}
