import * as z from "zod";

import { alertSchema } from "./alerts";
import { createPageSchema, idParamsSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { linkedParentSchema } from "./parents";
import { reportSummarySchema } from "./reports";
import { riskSnapshotSchema } from "./risk";
import { studentSchema } from "./students";
import { surveySchema } from "./surveys";

const childSummarySchema = studentSchema.extend({
  /** The last two snapshots, oldest first. */
  recentRisk: z.array(riskSnapshotSchema),
  latestReports: z.array(reportSummarySchema),
  latestAlerts: z.array(alertSchema),
  /** Of the open surveys that this parent has not answered, the one that closes first. */
  unansweredSurvey: surveySchema.pick({ id: true, openTo: true }).nullable(),
});
export type ChildSummary = z.infer<typeof childSummarySchema>;

export const familyEndpoints = defineEndpoints({
  listChildren: {
    method: "get",
    path: "/children",
    summary: "Summarise each of a parent's linked children",
    access: ["parent"],
    response: createPageSchema(childSummarySchema),
  },
  listLinkedParents: {
    method: "get",
    path: "/students/:id/parents",
    summary: "List the parents who can receive an alert about a student, in one page",
    access: ["counsellor"],
    params: idParamsSchema,
    response: createPageSchema(linkedParentSchema),
  },
});
