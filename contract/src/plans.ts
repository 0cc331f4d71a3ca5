import * as z from "zod";

import { anonymousStudentSchema } from "./ai";
import {
  createFields,
  createPageSchema,
  createTextSchema,
  dateSchema,
  editFields,
  idParamsSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  STAFF_ROLES,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { riskSnapshotSchema } from "./risk";
import { areaScoreSchema } from "./support-areas";

export const MAX_INTERVENTION_LENGTH = 500;
export const MAX_INTERVENTION_COUNT = 30;

export const PLAN_STATUSES = ["active", "ended"] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const REVIEW_OUTCOMES = ["met", "improving", "unchanged", "worse"] as const;
export type ReviewOutcome = (typeof REVIEW_OUTCOMES)[number];

/** With the `u` flag this matches only an unpaired surrogate, which `jsonb` cannot store. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const interventionSchema = z.object({
  text: createTextSchema(MAX_INTERVENTION_LENGTH)
    .min(1)
    .refine((text) => !LONE_SURROGATE.test(text)),
  source: z.enum(["ai", "manual"]),
  /** True when the author reworded an AI suggestion. */
  edited: z.boolean().optional(),
});
export type Intervention = z.infer<typeof interventionSchema>;

export const suggestionSchema = z.object({
  text: interventionSchema.shape.text,
  source: z.literal("ai"),
});

/** What the author writes in the editor. */
export const planContentSchema = z.object({
  goals: createTextSchema(MAX_NOTE_LENGTH).min(1),
  interventions: z.array(interventionSchema).max(MAX_INTERVENTION_COUNT),
  reviewDate: dateSchema,
});

const newPlanSchema = planContentSchema.extend({ ...createFields, studentId: idSchema });
export type NewPlan = z.infer<typeof newPlanSchema>;

export const newReviewSchema = z.object({
  ...createFields,
  outcome: z.enum(REVIEW_OUTCOMES),
  note: createTextSchema(MAX_NOTE_LENGTH).default(""),
  /** Null ends the plan. */
  nextReviewDate: dateSchema.nullable(),
});
export type NewReview = z.infer<typeof newReviewSchema>;

const planReviewSchema = z.object({
  id: idSchema,
  reviewedOn: dateSchema,
  outcome: z.enum(REVIEW_OUTCOMES),
  note: z.string(),
  nextReviewDate: dateSchema.nullable(),
});
export type PlanReview = z.infer<typeof planReviewSchema>;

export const planSummarySchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  className: z.string().nullable(),
  authorId: idSchema,
  authorName: z.string(),
  /** Truncated in a list. */
  goals: z.string(),
  status: z.enum(PLAN_STATUSES),
  /** The next review of an active plan, or the last review of an ended one. */
  reviewDate: dateSchema,
  /** The plan is active and its review date has arrived in the school's time zone. */
  isDue: z.boolean(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

const planProgressSchema = z.object({
  /** The snapshot that was current when the plan began, or else the first one after that. */
  baseline: riskSnapshotSchema.nullable(),
  /** Null until a snapshot newer than the baseline arrives. */
  latest: riskSnapshotSchema.nullable(),
});
export type PlanProgress = z.infer<typeof planProgressSchema>;

const planSchema = planSummarySchema.extend({
  interventions: z.array(interventionSchema),
  startedOn: dateSchema,
  version: z.int(),
  /** True for the author, and for a counsellor once the author has lost access to the student. */
  canReview: z.boolean(),
  progress: planProgressSchema,
  /** Newest first. */
  reviews: z.array(planReviewSchema),
});
export type Plan = z.infer<typeof planSchema>;

export const planEndpoints = defineEndpoints({
  listPlans: {
    method: "get",
    path: "/plans",
    summary: "List the support plans of the user's students, by review date, in one page",
    access: STAFF_ROLES,
    query: z.object({ status: z.enum(PLAN_STATUSES).default("active") }),
    response: createPageSchema(planSummarySchema),
  },
  createPlan: {
    method: "post",
    path: "/plans",
    summary: "Create a support plan",
    access: STAFF_ROLES,
    body: newPlanSchema,
    response: planSchema,
    status: 201,
  },
  suggestInterventions: {
    method: "post",
    path: "/plans/suggestions",
    summary: "Ask the AI service for interventions. Nothing is saved.",
    access: STAFF_ROLES,
    body: z.object({ studentId: idSchema }),
    response: z.object({
      studentId: idSchema,
      suggestions: z.array(suggestionSchema),
      sentPayload: anonymousStudentSchema,
    }),
  },
  getPlan: {
    method: "get",
    path: "/plans/:id",
    summary: "Read a support plan with its progress and reviews",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: planSchema,
  },
  updatePlan: {
    method: "patch",
    path: "/plans/:id",
    summary: "Edit one's own support plan",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: planContentSchema.partial().extend(editFields),
    response: planSchema,
  },
  deletePlan: {
    method: "delete",
    path: "/plans/:id",
    summary: "Delete one's own support plan and its reviews",
    access: STAFF_ROLES,
    params: idParamsSchema,
  },
  reviewPlan: {
    method: "post",
    path: "/plans/:id/reviews",
    summary: "Record a review, and set the next date or end the plan",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: newReviewSchema,
    response: planReviewSchema,
    status: 201,
  },
  listSupportAreas: {
    method: "get",
    path: "/students/:id/support-areas",
    summary: "List a student's attendance, grades and SEL competencies, weakest first",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: createPageSchema(areaScoreSchema),
  },
});
