import type { RiskSnapshot } from "@waymark/contract/risk";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatRiskInput } from "../risk/risk-text";

export const PROGRESS_METRICS = ["attendance", "gradeAvg", "index"] as const;
type ProgressMetric = (typeof PROGRESS_METRICS)[number];

function readMetric(snapshot: RiskSnapshot, metric: ProgressMetric): number | null {
  return metric === "index" ? snapshot.index : snapshot.inputs[metric];
}

/** A metric's current value and how it has moved from `baseline`. */
export function describeMetricChange(
  metric: ProgressMetric,
  { baseline, latest }: { baseline: RiskSnapshot; latest: RiskSnapshot | null },
  gradeScale: number,
): { value: string; caption?: string; tone: Tone } {
  const formatValue = (value: number) =>
    metric === "index" ? String(value) : formatRiskInput(metric, value, gradeScale);
  const before = readMetric(baseline, metric);
  const after = readMetric(latest ?? baseline, metric);

  if (after === null) return { value: "–", caption: i18n.t("risk.notReceived"), tone: "neutral" };
  const value = formatValue(after);
  if (!latest || before === null) return { value, tone: "primary" };
  if (value === formatValue(before)) {
    return { value, caption: i18n.t("plans.progress.unchanged"), tone: "primary" };
  }
  const direction = after > before ? "up" : "down";
  const betterDirection = metric === "index" ? "down" : "up";
  return {
    value,
    caption: i18n.t(`plans.progress.${direction}`, { value: formatValue(before) }),
    tone: direction === betterDirection ? "success" : "warning",
  };
}
