import type { PlanProgress } from "@waymark/contract/plans";
import type { RiskSnapshot } from "@waymark/contract/risk";

/** `history` must be sorted oldest first. */
export function findPlanProgress(history: RiskSnapshot[], startedOn: string): PlanProgress {
  const baseline = history.findLast((snapshot) => snapshot.date <= startedOn) ?? history[0] ?? null;
  const latest = history.at(-1) ?? null;
  return { baseline, latest: latest === baseline ? null : latest };
}
