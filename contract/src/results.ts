import * as z from "zod";

import { dateSchema, idSchema } from "./common";

export const PERSONALITY_TRAITS = [
  "openness",
  "conscientiousness",
  "extraversion",
  "agreeableness",
  "emotional_stability",
] as const;
export type PersonalityTrait = (typeof PERSONALITY_TRAITS)[number];

export const SEL_COMPETENCIES = [
  "self_awareness",
  "self_management",
  "social_awareness",
  "relationship_skills",
  "responsible_decision_making",
] as const;
export type SelCompetency = (typeof SEL_COMPETENCIES)[number];

export const INTEREST_AREAS = [
  "realistic",
  "investigative",
  "artistic",
  "social",
  "enterprising",
  "conventional",
] as const;
export type InterestArea = (typeof INTEREST_AREAS)[number];

export const TEST_KINDS = ["personality", "sel", "interests"] as const;
export type TestKind = (typeof TEST_KINDS)[number];

export const testResultSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  kind: z.enum(TEST_KINDS),
  takenAt: dateSchema,
  /** 0–100 by trait name. An import may add names beyond the known ones. */
  scores: z.record(z.string(), z.number()),
});
export type TestResult = z.infer<typeof testResultSchema>;
export type Scores = TestResult["scores"];
