import * as z from "zod";

import { SEL_COMPETENCIES } from "./results";
import { ATTENDANCE_TARGET } from "./risk";

export const SUPPORT_AREAS = ["attendance", "grades", ...SEL_COMPETENCIES] as const;
export type SupportArea = (typeof SUPPORT_AREAS)[number];

export const areaScoreSchema = z.object({
  area: z.enum(SUPPORT_AREAS),
  /** 0–100. Null is unknown. */
  score: z.number().nullable(),
});
export type AreaScore = z.infer<typeof areaScoreSchema>;

const SEL_MIDPOINT = 50;

/**
 * Sorts the areas weakest first and unknown last. Raw scores are not comparable (85 is low
 * attendance and high SEL), so each one's distance from 100 is divided by its threshold's.
 */
export function rankSupportAreas(
  scores: Partial<Record<SupportArea, number | null>>,
  passMarkPercent: number,
): AreaScore[] {
  const thresholds: Partial<Record<SupportArea, number>> = {
    attendance: ATTENDANCE_TARGET,
    grades: passMarkPercent,
  };
  function computeDeficit({ area, score }: AreaScore): number {
    if (score === null) return -1;
    const threshold = thresholds[area] ?? SEL_MIDPOINT;
    return (100 - score) / Math.max(100 - threshold, 1);
  }
  return SUPPORT_AREAS.map((area) => ({ area, score: scores[area] ?? null })).sort(
    (first, second) => computeDeficit(second) - computeDeficit(first),
  );
}
