import * as z from "zod";

import { createPageSchema, idParamsSchema, idSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { INTEREST_AREAS, PERSONALITY_TRAITS } from "./results";

const MATCH_COUNT = 30;

/** The score of a correlation of 0. */
export const NEUTRAL_SCORE = 50;

/** In ascending order, so that index 0 is O*NET's job zone 1. */
export const STUDY_LEVELS = ["basic", "secondary", "vocational", "degree", "postgraduate"] as const;
export type StudyLevel = (typeof STUDY_LEVELS)[number];

/** What a ranking is computed from, in order of precedence. */
export const matchBasisSchema = z.enum(["preferences", "interests", "personality"]);
export type MatchBasis = z.infer<typeof matchBasisSchema>;

export const RATINGS = [1, 2, 3, 4, 5] as const;

const ratingsSchema = z.record(z.enum(INTEREST_AREAS), z.literal(RATINGS));
export type InterestRatings = z.infer<typeof ratingsSchema>;

export const careerPreferencesSchema = z.object({ ratings: ratingsSchema });
export type CareerPreferences = z.infer<typeof careerPreferencesSchema>;

/** An agency's code, such as `27-1014.00`. It is used as a URL path segment. */
export const occupationCodeSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,39}$/);

/** The slim record that lists and on-device search run over. */
export const occupationSummarySchema = z.object({
  occupationCode: z.string(),
  title: z.string(),
  /** 0–100. Null when the student or the occupation has no profile to compare. */
  score: z.int().nullable(),
  saved: z.boolean(),
  studyLevel: z.enum(STUDY_LEVELS).nullable(),
  mainInterests: z.array(z.enum(INTEREST_AREAS)),
});
export type OccupationSummary = z.infer<typeof occupationSummarySchema>;

/** The best of `ranked`, which is ordered by descending score with the unscored last. */
export function selectMatches(ranked: OccupationSummary[]): OccupationSummary[] {
  return ranked.slice(0, MATCH_COUNT).filter(({ score }) => score !== null);
}

const careerMatchSchema = occupationSummarySchema.extend({ studentId: idSchema });

export const catalogueSourceSchema = z.object({ name: z.string(), credit: z.string() });
export type CatalogueSource = z.infer<typeof catalogueSourceSchema>;

const careerListSchema = createPageSchema(careerMatchSchema).extend({
  /** The rest of the catalogue: by descending score, then the unscored occupations. */
  otherOccupations: z.array(occupationSummarySchema),
  /** Null when no result is complete and varied enough to rank by. `items` is then empty. */
  basis: matchBasisSchema.nullable(),
  ratings: ratingsSchema.nullable(),
  /** Null until a catalogue is loaded. */
  source: catalogueSourceSchema.nullable(),
});
export type CareerList = z.infer<typeof careerListSchema>;

export function listAllOccupations({ items, otherOccupations }: CareerList): OccupationSummary[] {
  return [...items, ...otherOccupations];
}

const matchReasonSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.enum(["shared_interest", "inferred_interest", "avoided_dislike", "required_dislike"]),
    area: z.enum(INTEREST_AREAS),
  }),
  z.object({ kind: z.literal("shared_trait"), trait: z.enum(PERSONALITY_TRAITS) }),
]);
export type MatchReason = z.infer<typeof matchReasonSchema>;

const careerDetailSchema = careerMatchSchema.extend({
  description: z.string(),
  tasks: z.array(z.string()),
  basis: matchBasisSchema.nullable(),
  reasons: z.array(matchReasonSchema),
  related: z.array(occupationSummarySchema),
  /** True when the current release no longer lists the occupation. */
  isRetired: z.boolean(),
  source: catalogueSourceSchema,
});
export type CareerDetail = z.infer<typeof careerDetailSchema>;

const careerParamsSchema = idParamsSchema.extend({ occupationCode: occupationCodeSchema });

export const careerEndpoints = defineEndpoints({
  listCareers: {
    method: "get",
    path: "/students/:id/careers",
    summary: "List a student's career matches, best first, with the rest of the catalogue",
    access: ["student", "counsellor"],
    params: idParamsSchema,
    response: careerListSchema,
  },
  getCareer: {
    method: "get",
    path: "/students/:id/careers/:occupationCode",
    summary: "Read an occupation, and why it matches the student",
    access: ["student", "counsellor"],
    params: careerParamsSchema,
    response: careerDetailSchema,
  },
  updateCareer: {
    method: "patch",
    path: "/students/:id/careers/:occupationCode",
    summary: "Save or remove a career match",
    access: ["student"],
    params: careerParamsSchema,
    body: z.object({ saved: z.boolean() }),
  },
  savePreferences: {
    method: "put",
    path: "/students/:id/career-preferences",
    summary: "Rank careers by the student's own ratings of the six interest areas",
    access: ["student"],
    params: idParamsSchema,
    body: careerPreferencesSchema,
  },
  resetPreferences: {
    method: "delete",
    path: "/students/:id/career-preferences",
    summary: "Rank careers by the student's test results again",
    access: ["student"],
    params: idParamsSchema,
  },
});
