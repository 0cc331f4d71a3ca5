import * as z from "zod";

import {
  createFields,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  idParamsSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { studentSchema } from "./students";

const REQUEST_STATUSES = ["waiting", "planned", "done"] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** A student's or parent's request for a meeting, or a teacher's referral. */
export const meetingRequestSchema = z.object({
  id: idSchema,
  student: studentSchema,
  sender: z.object({ displayName: z.string(), role: z.enum(ROLES) }),
  reason: z.string(),
  alreadyTried: z.string(),
  status: z.enum(REQUEST_STATUSES),
  createdAt: timestampSchema,
  /** The meeting or case that answered the request. Both are null except for a counsellor. */
  meetingId: idSchema.nullable(),
  caseId: idSchema.nullable(),
});
export type MeetingRequest = z.infer<typeof meetingRequestSchema>;

export const requestFormSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH).min(1),
  alreadyTried: createTextSchema(MAX_NOTE_LENGTH).default(""),
});

const newRequestSchema = requestFormSchema.extend({ ...createFields, studentId: idSchema });
export type NewRequest = z.infer<typeof newRequestSchema>;

const requestListQuerySchema = cursorQuerySchema.extend({
  view: z.enum(["waiting", "answered"]).optional(),
  studentId: idSchema.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const requestEndpoints = defineEndpoints({
  createRequest: {
    method: "post",
    path: "/requests",
    summary: "Ask the guidance unit for a meeting, or refer a student to it",
    access: ["student", "parent", "teacher"],
    body: newRequestSchema,
    response: meetingRequestSchema,
    status: 201,
  },
  listRequests: {
    method: "get",
    path: "/requests",
    summary: "List requests and referrals, newest first, or oldest first in the waiting view",
    access: ROLES,
    query: requestListQuerySchema,
    response: createPageSchema(meetingRequestSchema),
  },
  closeRequest: {
    method: "post",
    path: "/requests/:id/close",
    summary: "Mark a request as done",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
