import * as z from "zod";

import { batchEditFields, batchSchema, sentRecordSchema } from "./batches";
import {
  createFields,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  editFields,
  idParamsSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  recipientIdsSchema,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { linkedParentSchema } from "./parents";

export const ALERT_KINDS = ["recommendation", "warning"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const receiptFields = {
  readAt: timestampSchema.nullable(),
  acknowledgedAt: timestampSchema.nullable(),
};

const alertRecipientSchema = linkedParentSchema.extend(receiptFields);
export type AlertRecipient = z.infer<typeof alertRecipientSchema>;

export const alertSchema = sentRecordSchema.extend({
  /** Always null for a parent. */
  caseId: idSchema.nullable(),
  fromId: idSchema,
  fromName: z.string(),
  kind: z.enum(ALERT_KINDS),
  /** May be empty. */
  title: z.string(),
  text: z.string(),
  /** A parent gets only their own entry. */
  recipients: z.array(alertRecipientSchema),
  // The earliest times among `recipients`.
  ...receiptFields,
});
export type Alert = z.infer<typeof alertSchema>;

const alertContentSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  title: createTextSchema(MAX_TITLE_LENGTH).optional(),
  text: createTextSchema(MAX_NOTE_LENGTH).min(1),
});
export type AlertContent = z.infer<typeof alertContentSchema>;

export const addressedAlertSchema = alertContentSchema.extend({
  /** Defaults to every linked parent. */
  recipientIds: recipientIdsSchema.optional(),
});
export type AddressedAlert = z.infer<typeof addressedAlertSchema>;

const newAlertSchema = addressedAlertSchema.extend({
  ...createFields,
  studentId: idSchema,
  caseId: idSchema.nullish(),
});
export type NewAlert = z.infer<typeof newAlertSchema>;

const alertChangesSchema = alertContentSchema.extend(batchEditFields).partial();
export type AlertChanges = z.infer<typeof alertChangesSchema>;

export const alertEndpoints = defineEndpoints({
  listReceivedAlerts: {
    method: "get",
    path: "/alerts",
    summary: "List a parent's alerts about all their children, newest first",
    access: ["parent"],
    query: cursorQuerySchema,
    response: createPageSchema(alertSchema),
  },
  listAlerts: {
    method: "get",
    path: "/students/:id/alerts",
    summary: "List the alerts about a student, newest first",
    access: ["parent", "counsellor"],
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createPageSchema(alertSchema),
  },
  getAlert: {
    method: "get",
    path: "/alerts/:id",
    summary: "Read an alert",
    access: ["parent", "counsellor"],
    params: idParamsSchema,
    response: alertSchema,
  },
  createAlert: {
    method: "post",
    path: "/alerts",
    summary: "Send an alert to a student's parents",
    access: ["counsellor"],
    body: newAlertSchema,
    response: alertSchema,
    status: 201,
  },
  createClassAlerts: {
    method: "post",
    path: "/classes/:id/alerts",
    summary: "Send an alert to the linked parents of every student of a class",
    access: ["counsellor"],
    params: idParamsSchema,
    body: alertContentSchema.extend(createFields),
    response: batchSchema,
    status: 201,
  },
  updateAlert: {
    method: "patch",
    path: "/alerts/:id",
    summary: "Edit an alert, as its author, which makes it unread again",
    access: ["counsellor"],
    params: idParamsSchema,
    body: alertChangesSchema,
    response: alertSchema,
  },
  deleteAlert: {
    method: "delete",
    path: "/alerts/:id",
    summary: "Delete an alert, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
  markAlertRead: {
    method: "post",
    path: "/alerts/:id/read",
    summary: "Record that the parent has opened an alert",
    access: ["parent"],
    params: idParamsSchema,
  },
  acknowledgeAlert: {
    method: "post",
    path: "/alerts/:id/acknowledge",
    summary: "Acknowledge the version of an alert that the parent has read",
    access: ["parent"],
    params: idParamsSchema,
    body: z.object(editFields),
    response: alertSchema,
  },
});
