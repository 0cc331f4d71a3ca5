import * as z from "zod";

import { createPageSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { reportSummarySchema } from "./reports";
import { riskSnapshotSchema } from "./risk";
import { studentSchema } from "./students";

const childSummarySchema = studentSchema.extend({
  /** The last two snapshots, oldest first. */
  recentRisk: z.array(riskSnapshotSchema),
  latestReports: z.array(reportSummarySchema),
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
});
