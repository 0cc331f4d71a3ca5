import * as z from "zod";

import { idParamsSchema, idSchema, ROLES } from "./common";
import { defineEndpoints } from "./endpoint";
import { careersSectionSchema } from "./profile-sections/careers";
import { casesSectionSchema } from "./profile-sections/cases";
import { familySectionSchema } from "./profile-sections/family";
import { plansSectionSchema } from "./profile-sections/plans";
import { requestsSectionSchema } from "./profile-sections/requests";
import { reportSummarySchema } from "./reports";
import { testResultSchema } from "./results";
import { riskSnapshotSchema } from "./risk";
import { studentSchema } from "./students";

const profileSchema = studentSchema.extend({
  /** Equal to `id`. */
  userId: idSchema,
  classId: idSchema.nullable(),
  gradeLevel: z.int().nullable(),
  birthYear: z.int().nullable(),
  risk: z.array(riskSnapshotSchema),
  results: z.array(testResultSchema),
  latestReports: z.array(reportSummarySchema),
  // Each section is null for a role that may not see it.
  plans: plansSectionSchema.nullable(),
  requests: requestsSectionSchema.nullable(),
  cases: casesSectionSchema.nullable(),
  family: familySectionSchema.nullable(),
  careers: careersSectionSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileEndpoints = defineEndpoints({
  getProfile: {
    method: "get",
    path: "/students/:id",
    summary: "Read a student's profile",
    access: ROLES,
    params: idParamsSchema,
    response: profileSchema,
  },
});
