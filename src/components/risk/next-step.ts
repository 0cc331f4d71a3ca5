import {
  ATTENDANCE_TARGET,
  RISK_INPUT_NAMES,
  RISK_WEIGHTS,
  type RiskFlag,
  type RiskSnapshot,
} from "@waymark/contract/risk";

const SEL_PRACTICE_LIMIT = 50;

interface NextStep {
  kind: "attendance" | "gradeAvg" | "recentFall" | "selAvg" | "talk" | "keepGoing";
  /** How far the index would fall if the input reached its target. Absent when unknown or zero. */
  indexGain?: number;
}

/** An imported index need not follow the formula, and then no gain can be promised. */
function isFormulaIndex({ index, inputs }: RiskSnapshot): boolean {
  const weightedSum = RISK_INPUT_NAMES.reduce(
    (sum, name) => sum + RISK_WEIGHTS[name] * (inputs[name] ?? NaN),
    0,
  );
  return index !== null && Math.abs(100 - weightedSum - index) < 1;
}

/** The one thing to suggest to a student, taken from their most serious flag. */
export function chooseNextStep(
  snapshot: RiskSnapshot,
  flags: RiskFlag[],
  passMarkPercent: number,
): NextStep {
  const [flag] = flags;
  if (!flag) {
    if ((snapshot.inputs.selAvg ?? 100) < SEL_PRACTICE_LIMIT) return { kind: "selAvg" };
    return { kind: snapshot.band === "medium" || snapshot.band === "high" ? "talk" : "keepGoing" };
  }
  if (flag.kind === "fell") return { kind: "recentFall" };

  const target = flag.input === "attendance" ? ATTENDANCE_TARGET : passMarkPercent;
  const indexGain = Math.round((target - flag.value) * RISK_WEIGHTS[flag.input]);
  return indexGain > 0 && isFormulaIndex(snapshot)
    ? { kind: flag.input, indexGain }
    : { kind: flag.input };
}
