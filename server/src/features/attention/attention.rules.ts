import type { GuidanceStatus } from "@waymark/contract/attention";
import {
  ATTENDANCE_CRITICAL,
  ATTENDANCE_TARGET,
  BAND_MAXIMUMS,
  measureFall,
  type RiskFlag,
  type RiskInputName,
  type RiskSnapshot,
} from "@waymark/contract/risk";
import type { StudentWithRisk } from "@waymark/contract/students";

// docs/attention.md states these rules for users. Change both together.

const SHARP_INDEX_RISE = 10;
const WORSENING_THRESHOLD = 5;
const RECENT_MEETING_DAYS = 14;
const STALE_MEETING_DAYS = 42;

export type Reason =
  RiskFlag | { kind: "indexRose"; value: number } | { kind: "highBand" } | { kind: "mediumBand" };

const REASON_WEIGHTS: Record<Reason["kind"], number> = {
  highBand: 4,
  underCritical: 4,
  underPassMark: 3,
  fell: 2,
  indexRose: 2,
  underTarget: 1,
  mediumBand: 1,
};

/** A student needs attention if this is not empty. The specific reasons precede the band. */
export function findReasons({
  flags,
  indexChange,
  band,
}: Pick<StudentWithRisk, "flags" | "indexChange" | "band">): Reason[] {
  const reasons: Reason[] = [...flags];
  if (indexChange !== null && indexChange >= SHARP_INDEX_RISE) {
    reasons.push({ kind: "indexRose", value: indexChange });
  }
  if (band === "high") reasons.push({ kind: "highBand" });
  if (band === "medium") reasons.push({ kind: "mediumBand" });
  return reasons;
}

function getMeetingGapWeight({ daysSinceMeeting }: GuidanceStatus): number {
  if (daysSinceMeeting === null || daysSinceMeeting >= STALE_MEETING_DAYS) return 2;
  return daysSinceMeeting >= RECENT_MEETING_DAYS ? 1 : 0;
}

/** Higher is more urgent. `guidance` is null for a teacher, whose order must not reveal meetings. */
export function computePriority(reasons: Reason[], guidance: GuidanceStatus | null): number {
  const reasonWeight = reasons.reduce((sum, reason) => sum + REASON_WEIGHTS[reason.kind], 0);
  return reasonWeight + (guidance ? getMeetingGapWeight(guidance) : 0);
}

/** Whether a series, in which higher is better, fell from its best value or crossed a limit. */
function hasDeclined([baseline = null, ...laterValues]: (number | null)[], limits: number[]) {
  let bestValue = baseline;
  for (const value of laterValues) {
    if (value === null) continue;
    if (bestValue !== null && measureFall(bestValue, value) >= WORSENING_THRESHOLD) return true;
    // A first known value that is already under a limit counts as crossing it.
    const previousBest = bestValue ?? Infinity;
    if (limits.some((limit) => previousBest >= limit && value < limit)) return true;
    bestValue = Math.max(bestValue ?? value, value);
  }
  return false;
}

export type Measurement = Pick<RiskSnapshot, "index" | "inputs">;

/** `history` starts with the snapshot at which the student was set aside, oldest first. */
export function hasWorsened(history: Measurement[], passMarkPercent: number): boolean {
  const getSeries = (input: RiskInputName) => history.map(({ inputs }) => inputs[input]);
  // A higher index is worse, so the index and its limits are negated.
  const negatedIndexes = history.map(({ index }) => (index === null ? null : -index));
  return (
    hasDeclined(getSeries("attendance"), [ATTENDANCE_TARGET, ATTENDANCE_CRITICAL]) ||
    hasDeclined(getSeries("gradeAvg"), [passMarkPercent]) ||
    hasDeclined(getSeries("selAvg"), []) ||
    hasDeclined(negatedIndexes, [-BAND_MAXIMUMS.low, -BAND_MAXIMUMS.medium])
  );
}
