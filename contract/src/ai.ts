import * as z from "zod";

import { PERSONALITY_TRAITS, SEL_COMPETENCIES } from "./results";

/** The allow-list. A score under any other name never reaches the AI service. */
export const AI_SCORE_NAMES = [
  ...PERSONALITY_TRAITS,
  ...SEL_COMPETENCIES,
  "attendance",
  "grades",
  "risk",
] as const;

/** All that the AI service learns about a student. It is the whole payload of a plan request. */
export const anonymousStudentSchema = z.strictObject({
  /** Random, and used for one request. */
  key: z.string(),
  scores: z.partialRecord(z.enum(AI_SCORE_NAMES), z.int()),
});
export type AnonymousStudent = z.infer<typeof anonymousStudentSchema>;

export const seatingPayloadSchema = z.strictObject({
  rows: z.int(),
  cols: z.int(),
  students: z.array(anonymousStudentSchema),
});
export type SeatingPayload = z.infer<typeof seatingPayloadSchema>;

export type AiPayload = AnonymousStudent | SeatingPayload;
