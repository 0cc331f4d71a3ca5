import * as z from "zod";

import {
  createFields,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  dateSchema,
  editFields,
  idParamsSchema,
  idSchema,
  MAX_DOCUMENT_LENGTH,
  MAX_TITLE_LENGTH,
  ROLES,
  recipientIdsSchema,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

export const REPORT_STATUSES = ["draft", "final"] as const;

const reportSchema = z.object({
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

export const caseReportSchema = reportSchema.extend({
  authorName: z.string().nullable(),
  finalisedAt: timestampSchema.nullable(),
  /** True if the report was finalised since its case was last opened. */
  countsForClosing: z.boolean(),
  isShared: z.boolean(),
});
export type CaseReport = z.infer<typeof caseReportSchema>;

const familyMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
  isRecipient: z.boolean(),
});

const reportDetailSchema = reportSchema.extend({
  studentName: z.string(),
  authorName: z.string().nullable(),
  version: z.int(),
  canEdit: z.boolean(),
  /** Set only for a counsellor reading a case report. */
  caseId: idSchema.nullable(),
  /** The student and the linked parents. Empty unless `caseId` is set. */
  family: z.array(familyMemberSchema),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const reportFieldsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  body: createTextSchema(MAX_DOCUMENT_LENGTH).min(1),
});

const newReportSchema = reportFieldsSchema.extend(createFields);
export type NewReport = z.infer<typeof newReportSchema>;

const reportEditSchema = reportFieldsSchema.partial().extend(editFields);
export type ReportEdit = z.infer<typeof reportEditSchema>;

export const reportRecipientsSchema = z.object({
  recipientIds: recipientIdsSchema,
});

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
    response: reportDetailSchema,
  },
  createReport: {
    method: "post",
    path: "/cases/:id/reports",
    summary: "Start a draft report in a case",
    access: ["counsellor"],
    params: idParamsSchema,
    body: newReportSchema,
    response: reportDetailSchema,
    status: 201,
  },
  updateReport: {
    method: "patch",
    path: "/reports/:id",
    summary: "Edit a draft report, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
    body: reportEditSchema,
    response: reportDetailSchema,
  },
  deleteReport: {
    method: "delete",
    path: "/reports/:id",
    summary: "Delete a draft report, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
  finaliseReport: {
    method: "post",
    path: "/reports/:id/finalise",
    summary: "Finalise and lock a report, as its author. This does not share it",
    access: ["counsellor"],
    params: idParamsSchema,
    body: z.object(editFields),
    response: reportDetailSchema,
  },
  shareReport: {
    method: "put",
    path: "/reports/:id/recipients",
    summary: "Set who may read a final case report, among the student and the linked parents",
    access: ["counsellor"],
    params: idParamsSchema,
    body: reportRecipientsSchema,
    response: reportDetailSchema,
  },
  withdrawReport: {
    method: "delete",
    path: "/reports/:id/recipients",
    summary: "Withdraw a shared case report from all its recipients",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
