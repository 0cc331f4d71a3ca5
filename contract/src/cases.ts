import * as z from "zod";

import { actionItemSchema, assigneeSchema } from "./action-items";
import { alertSchema } from "./alerts";
import {
  createFields,
  createPageSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { meetingSchema } from "./meetings";
import { caseReportSchema } from "./reports";
import { riskSnapshotSchema } from "./risk";
import { taskSchema } from "./tasks";

export const CASE_STATUSES = ["open", "monitoring", "closed"] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const CASE_EVENT_KINDS = [
  "opened",
  "monitoring_started",
  "monitoring_stopped",
  "closed",
  "reopened",
  "taken_over",
  "report_shared",
  "report_withdrawn",
] as const;
export type CaseEventKind = (typeof CASE_EVENT_KINDS)[number];

export const caseSummarySchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  className: z.string().nullable(),
  ownerId: idSchema,
  ownerName: z.string(),
  status: z.enum(CASE_STATUSES),
  openedAt: timestampSchema,
  statusChangedAt: timestampSchema,
  overdueItemCount: z.int(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const caseEventSchema = z.object({
  id: z.int(),
  kind: z.enum(CASE_EVENT_KINDS),
  at: timestampSchema,
  actorName: z.string(),
});

const caseSchema = caseSummarySchema.extend({
  risk: z.array(riskSnapshotSchema),
  events: z.array(caseEventSchema),
  meetings: z.array(meetingSchema),
  actionItems: z.array(actionItemSchema),
  /** The staff who can be given an action item. */
  assignees: z.array(assigneeSchema),
  reports: z.array(caseReportSchema),
  tasks: z.array(taskSchema),
  alerts: z.array(alertSchema),
});
export type Case = z.infer<typeof caseSchema>;

export const caseEndpoints = defineEndpoints({
  listCases: {
    method: "get",
    path: "/cases",
    summary: "List the school's cases, latest status change first, in one page",
    access: ["counsellor"],
    response: createPageSchema(caseSummarySchema),
  },
  openCase: {
    method: "post",
    path: "/cases",
    summary: "Open a case, or answer with the student's case that is not closed",
    access: ["counsellor"],
    body: z.object({
      ...createFields,
      studentId: idSchema,
      /** The meeting request that this case answers. */
      requestId: idSchema.optional(),
    }),
    response: caseSummarySchema,
    status: 201,
  },
  getCase: {
    method: "get",
    path: "/cases/:id",
    summary: "Read a case with all its records",
    access: ["counsellor"],
    params: idParamsSchema,
    response: caseSchema,
  },
  changeCaseStatus: {
    method: "patch",
    path: "/cases/:id",
    summary: "Move a case between open and monitoring as its owner, or reopen a closed one",
    access: ["counsellor"],
    params: idParamsSchema,
    body: z.object({ status: z.enum(CASE_STATUSES).exclude(["closed"]) }),
    response: caseSummarySchema,
  },
  closeCase: {
    method: "post",
    path: "/cases/:id/close",
    summary: "Close a case, as its owner. A refusal lists every reason",
    access: ["counsellor"],
    params: idParamsSchema,
    response: caseSummarySchema,
  },
  takeOverCase: {
    method: "post",
    path: "/cases/:id/take-over",
    summary: "Become the owner of a case, its unfinished action items and its draft reports",
    access: ["counsellor"],
    params: idParamsSchema,
    response: caseSummarySchema,
  },
});
