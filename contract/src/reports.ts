import * as z from "zod";

import {
  createPageSchema,
  cursorQuerySchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

export const REPORT_STATUSES = ["draft", "final"] as const;

export const reportSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  title: z.string(),
  body: z.string(),
  status: z.enum(REPORT_STATUSES),
  /** Null for a report imported from the web platform. */
  authorId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** `createdAt` as a date in the school's time zone. */
  date: dateSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportSummarySchema = reportSchema.pick({ id: true, title: true, date: true });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportEndpoints = defineEndpoints({
  listReports: {
    method: "get",
    path: "/students/:id/reports",
    summary: "List a student's final reports, newest first",
    access: ROLES,
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createPageSchema(reportSchema),
  },
  getReport: {
    method: "get",
    path: "/reports/:id",
    summary: "Read a report",
    access: ROLES,
    params: idParamsSchema,
    response: reportSchema,
  },
});
