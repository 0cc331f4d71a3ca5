import * as z from "zod";

import { createPageSchema, idParamsSchema, idSchema, ROLES } from "./common";
import { defineEndpoints } from "./endpoint";
import { reportSummarySchema } from "./reports";
import { testResultSchema } from "./results";
import { RISK_BANDS, riskFlagSchema, riskSnapshotSchema } from "./risk";

/** The slim record that pickers and on-device search run over. */
export const studentSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  className: z.string().nullable(),
});
export type Student = z.infer<typeof studentSchema>;

export const studentWithRiskSchema = studentSchema.extend({
  classId: idSchema.nullable(),
  gradeLevel: z.int().nullable(),
  index: z.int().nullable(),
  band: z.enum(RISK_BANDS).nullable(),
  /** The current index minus the previous snapshot's. */
  indexChange: z.int().nullable(),
  flags: z.array(riskFlagSchema),
});
export type StudentWithRisk = z.infer<typeof studentWithRiskSchema>;

export const studentEndpoints = defineEndpoints({
  listStudents: {
    method: "get",
    path: "/students",
    summary: "List every student that the user may see, in one page",
    access: ROLES,
    response: createPageSchema(studentSchema),
  },
  listRisk: {
    method: "get",
    path: "/students/:id/risk",
    summary: "List a student's risk snapshots, oldest first, in one page",
    access: ROLES,
    params: idParamsSchema,
    response: createPageSchema(riskSnapshotSchema),
  },
  listResults: {
    method: "get",
    path: "/students/:id/results",
    summary: "List a student's test results, newest first, with the latest reports",
    access: ROLES,
    params: idParamsSchema,
    response: createPageSchema(testResultSchema).extend({
      latestReports: z.array(reportSummarySchema),
    }),
  },
});
