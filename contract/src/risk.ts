import * as z from "zod";

import { dateSchema } from "./common";

export const RISK_BANDS = ["low", "medium", "high"] as const;
export type RiskBand = (typeof RISK_BANDS)[number];

/** The highest index in each band. */
export const BAND_MAXIMUMS = { low: 33, medium: 66, high: 100 } as const;

/** index = 100 − Σ weight · input. PostgreSQL evaluates it, in exact decimals. */
export const RISK_WEIGHTS = { attendance: 0.4, gradeAvg: 0.4, selAvg: 0.2 } as const;

export const RISK_INPUT_NAMES = ["attendance", "gradeAvg", "selAvg"] as const;
export type RiskInputName = (typeof RISK_INPUT_NAMES)[number];

export const ATTENDANCE_TARGET = 90;
export const ATTENDANCE_CRITICAL = 80;
const FALL_THRESHOLD = 10;

/** Each input is 0–100, with grades as a percentage of the school's scale. Null is unknown. */
const riskInputsSchema = z.object({
  attendance: z.number().nullable(),
  gradeAvg: z.number().nullable(),
  selAvg: z.number().nullable(),
});
export type RiskInputs = z.infer<typeof riskInputsSchema>;

export const riskSnapshotSchema = z.object({
  date: dateSchema,
  index: z.int().nullable(),
  band: z.enum(RISK_BANDS).nullable(),
  inputs: riskInputsSchema,
});
export type RiskSnapshot = z.infer<typeof riskSnapshotSchema>;

export const riskFlagSchema = z.object({
  input: z.enum(RISK_INPUT_NAMES),
  kind: z.enum(["underCritical", "underPassMark", "fell", "underTarget"]),
  /** The size of the fall for `fell`, otherwise the input's value. */
  value: z.number(),
});
export type RiskFlag = z.infer<typeof riskFlagSchema>;

export function getRiskBand(index: number | null): RiskBand | null {
  if (index === null) return null;
  if (index <= BAND_MAXIMUMS.low) return "low";
  return index <= BAND_MAXIMUMS.medium ? "medium" : "high";
}

/** Rounding removes binary floating-point error: 70.1 − 60.1 is a fall of exactly 10. */
export function measureFall(before: number, after: number): number {
  return Math.round((before - after) * 1e6) / 1e6;
}

function findFalls(current: RiskInputs, previous: RiskInputs): RiskFlag[] {
  return RISK_INPUT_NAMES.flatMap((input): RiskFlag[] => {
    const before = previous[input];
    const after = current[input];
    if (before === null || after === null) return [];
    const fall = measureFall(before, after);
    return fall >= FALL_THRESHOLD ? [{ input, kind: "fell", value: fall }] : [];
  });
}

/** Flags the problems that a low index can hide, most serious first. */
export function findRiskFlags(
  current: RiskInputs,
  previous: RiskInputs | undefined,
  passMarkPercent: number,
): RiskFlag[] {
  const { attendance, gradeAvg } = current;
  const flags: RiskFlag[] = [];
  if (attendance !== null && attendance < ATTENDANCE_CRITICAL) {
    flags.push({ input: "attendance", kind: "underCritical", value: attendance });
  }
  if (gradeAvg !== null && gradeAvg < passMarkPercent) {
    flags.push({ input: "gradeAvg", kind: "underPassMark", value: gradeAvg });
  }
  if (previous) flags.push(...findFalls(current, previous));
  if (attendance !== null && attendance >= ATTENDANCE_CRITICAL && attendance < ATTENDANCE_TARGET) {
    flags.push({ input: "attendance", kind: "underTarget", value: attendance });
  }
  return flags;
}
