import * as z from "zod";

import { dateSchema, idSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { SEL_COMPETENCIES } from "./results";
import { RISK_BANDS } from "./risk";

export const SURVEY_PERIOD_DAYS = 90;

const bandCountsSchema = z.record(z.enum(RISK_BANDS), z.int());
export type BandCounts = z.infer<typeof bandCountsSchema>;

const groupSummarySchema = z.object({
  studentCount: z.int(),
  /** One entry for each of the overview's `dates`. A student with no index is in no band. */
  bandHistory: z.array(bandCountsSchema),
  /** Means of each student's latest SEL result. A competency with no scores is absent. */
  selAverages: z.partialRecord(z.enum(SEL_COMPETENCIES), z.number()),
  /** Surveys open in the last `SURVEY_PERIOD_DAYS` days, and those that a parent answered. */
  surveyCount: z.int(),
  answeredSurveyCount: z.int(),
  /** Cases that are not closed. */
  openCaseCount: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const overviewSchema = z.object({
  /** Oldest first. The last one gives the current bands. */
  dates: z.array(dateSchema),
  school: groupSummarySchema,
  grades: z.array(
    groupSummarySchema.extend({
      gradeLevel: z.int().nullable(),
      /** By home class, so that each student counts once. */
      classes: z.array(
        groupSummarySchema.extend({
          classId: idSchema.nullable(),
          className: z.string().nullable(),
        }),
      ),
    }),
  ),
});
export type Overview = z.infer<typeof overviewSchema>;

export const overviewEndpoints = defineEndpoints({
  getOverview: {
    method: "get",
    path: "/overview",
    summary: "Summarise the school by grade and class",
    access: ["counsellor"],
    response: overviewSchema,
  },
});
