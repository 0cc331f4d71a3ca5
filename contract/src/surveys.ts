import * as z from "zod";

import { batchEditFields, batchSchema, sentRecordSchema } from "./batches";
import {
  createFields,
  createPageSchema,
  cursorQuerySchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { linkedParentSchema } from "./parents";
import { hoursByCategorySchema, surveyAnswerInputSchema } from "./screen-time";
import { DATE_ORDER_MESSAGE, withMessage } from "./validation";

/** Both dates are inclusive, in the school's time zone. */
export const surveyWindowSchema = z
  .object({ openFrom: dateSchema, openTo: dateSchema })
  .refine(
    ({ openFrom, openTo }) => openFrom <= openTo,
    withMessage(DATE_ORDER_MESSAGE, ["openTo"]),
  );
export type SurveyWindow = z.infer<typeof surveyWindowSchema>;

export function getSurveyState({ openFrom, openTo }: SurveyWindow, today: string) {
  if (today < openFrom) return "upcoming";
  return today <= openTo ? "open" : "closed";
}

const surveyAnswerSchema = linkedParentSchema.extend({
  surveyId: idSchema,
  hoursByCategory: hoursByCategorySchema,
  bedtimeUse: z.boolean(),
  submittedAt: timestampSchema,
});
export type SurveyAnswer = z.infer<typeof surveyAnswerSchema>;

export const surveySchema = sentRecordSchema.extend({
  ...surveyWindowSchema.shape,
  /** A parent gets only their own answer. */
  answers: z.array(surveyAnswerSchema),
});
export type Survey = z.infer<typeof surveySchema>;

/** The mean of the answers to the surveys that opened on `date`. */
export const screenTimePointSchema = z.object({
  date: dateSchema,
  hoursByCategory: hoursByCategorySchema,
});
export type ScreenTimePoint = z.infer<typeof screenTimePointSchema>;

export const surveyEndpoints = defineEndpoints({
  listReceivedSurveys: {
    method: "get",
    path: "/surveys",
    summary: "List the open and closed surveys about a parent's children, open ones first",
    access: ["parent"],
    query: cursorQuerySchema,
    response: createPageSchema(surveySchema),
  },
  listSurveys: {
    method: "get",
    path: "/students/:id/surveys",
    summary: "List the surveys about a student, latest closing date first",
    access: ["parent", "counsellor"],
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createPageSchema(surveySchema),
  },
  getSurvey: {
    method: "get",
    path: "/surveys/:id",
    summary: "Read a survey, with the parents who have not answered",
    access: ["parent", "counsellor"],
    params: idParamsSchema,
    response: surveySchema.extend({ pendingParents: z.array(linkedParentSchema) }),
  },
  createSurvey: {
    method: "post",
    path: "/surveys",
    summary: "Open a screen-time survey for a student",
    access: ["counsellor"],
    body: surveyWindowSchema.safeExtend({ ...createFields, studentId: idSchema }),
    response: surveySchema,
    status: 201,
  },
  createClassSurveys: {
    method: "post",
    path: "/classes/:id/surveys",
    summary: "Open a screen-time survey for every student of a class",
    access: ["counsellor"],
    params: idParamsSchema,
    body: surveyWindowSchema.safeExtend(createFields),
    response: batchSchema,
    status: 201,
  },
  updateSurvey: {
    method: "patch",
    path: "/surveys/:id",
    summary: "Change a survey's dates, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
    body: surveyWindowSchema.safeExtend(batchEditFields),
    response: surveySchema,
  },
  deleteSurvey: {
    method: "delete",
    path: "/surveys/:id",
    summary: "Delete a survey and its answers, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
  answerSurvey: {
    method: "post",
    path: "/surveys/:id/answers",
    summary: "Store or replace the parent's answer to an open survey",
    access: ["parent"],
    params: idParamsSchema,
    body: surveyAnswerInputSchema,
    response: surveyAnswerSchema,
    status: 201,
  },
});
