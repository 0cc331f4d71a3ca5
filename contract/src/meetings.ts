import * as z from "zod";

import {
  createFields,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  editFields,
  idParamsSchema,
  idSchema,
  MAX_DOCUMENT_LENGTH,
  MAX_TITLE_LENGTH,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { withMessage } from "./validation";

export const MEETING_ATTENDEES = ["student", "parent", "teacher", "other"] as const;
export type MeetingAttendee = (typeof MEETING_ATTENDEES)[number];

const MAX_DURATION_MINUTES = 480;

/** A meeting in a list. It never carries the notes. */
export const meetingSummarySchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  className: z.string().nullable(),
  caseId: idSchema.nullable(),
  authorId: idSchema,
  authorName: z.string(),
  at: timestampSchema,
  durationMinutes: z.int().nullable(),
  topic: z.string(),
  attendees: z.array(z.enum(MEETING_ATTENDEES)),
});
export type MeetingSummary = z.infer<typeof meetingSummarySchema>;

export const meetingSchema = meetingSummarySchema.extend({
  notes: z.string(),
  version: z.int(),
  canEdit: z.boolean(),
});
export type Meeting = z.infer<typeof meetingSchema>;

export const meetingFieldsSchema = z.object({
  at: timestampSchema.refine(
    (timestamp) => timestamp.startsWith("20"),
    withMessage({
      en: "Choose a date between 2000 and 2099.",
      tr: "2000 ile 2099 arasında bir tarih seçin.",
    }),
  ),
  notes: createTextSchema(MAX_DOCUMENT_LENGTH),
  durationMinutes: z.int().min(1).max(MAX_DURATION_MINUTES).nullable(),
  topic: createTextSchema(MAX_TITLE_LENGTH),
  attendees: z
    .array(z.enum(MEETING_ATTENDEES))
    .max(MEETING_ATTENDEES.length)
    .overwrite((chosen) => MEETING_ATTENDEES.filter((attendee) => chosen.includes(attendee))),
});
export type MeetingFields = z.infer<typeof meetingFieldsSchema>;

const newCaseMeetingSchema = meetingFieldsSchema.partial().extend({
  ...createFields,
  at: meetingFieldsSchema.shape.at,
  /** The meeting request that this meeting answers. */
  requestId: idSchema.optional(),
});

const newMeetingSchema = newCaseMeetingSchema.extend({
  studentId: idSchema,
  caseId: idSchema.nullish(),
});
export type NewMeeting = z.infer<typeof newMeetingSchema>;

const meetingEditSchema = meetingFieldsSchema.partial().extend(editFields);
export type MeetingEdit = z.infer<typeof meetingEditSchema>;

export const meetingEndpoints = defineEndpoints({
  listMeetings: {
    method: "get",
    path: "/students/:id/meetings",
    summary: "List a student's meetings, newest first",
    access: ["counsellor"],
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createPageSchema(meetingSummarySchema),
  },
  createMeeting: {
    method: "post",
    path: "/meetings",
    summary: "Log or plan a meeting, with or without a case",
    access: ["counsellor"],
    body: newMeetingSchema,
    response: meetingSchema,
    status: 201,
  },
  createCaseMeeting: {
    method: "post",
    path: "/cases/:id/meetings",
    summary: "Log or plan a meeting in a case",
    access: ["counsellor"],
    params: idParamsSchema,
    body: newCaseMeetingSchema,
    response: meetingSchema,
    status: 201,
  },
  getMeeting: {
    method: "get",
    path: "/meetings/:id",
    summary: "Read a meeting",
    access: ["counsellor"],
    params: idParamsSchema,
    response: meetingSchema,
  },
  updateMeeting: {
    method: "patch",
    path: "/meetings/:id",
    summary: "Edit a meeting, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
    body: meetingEditSchema,
    response: meetingSchema,
  },
  deleteMeeting: {
    method: "delete",
    path: "/meetings/:id",
    summary: "Delete a meeting, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
