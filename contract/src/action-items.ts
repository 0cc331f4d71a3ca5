import * as z from "zod";

import {
  createFields,
  createPageSchema,
  createTextSchema,
  dateSchema,
  editFields,
  idParamsSchema,
  idSchema,
  ROLES,
  STAFF_ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

const MAX_TEXT_LENGTH = 500;

export const actionItemSchema = z.object({
  id: idSchema,
  /** Null for a teacher, who learns nothing about the case. */
  caseId: idSchema.nullable(),
  studentId: idSchema,
  studentName: z.string(),
  text: z.string(),
  assigneeId: idSchema,
  assigneeName: z.string(),
  dueDate: dateSchema.nullable(),
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  authorId: idSchema,
  version: z.int(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export const assigneeSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
});
export type Assignee = z.infer<typeof assigneeSchema>;

export const actionItemFieldsSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH).min(1),
  assigneeId: idSchema,
  dueDate: dateSchema.nullish(),
});
export type ActionItemFields = z.infer<typeof actionItemFieldsSchema>;

const newActionItemSchema = actionItemFieldsSchema.extend(createFields);
export type NewActionItem = z.infer<typeof newActionItemSchema>;

const actionItemEditSchema = actionItemFieldsSchema
  .extend({ done: z.boolean(), ...editFields })
  .partial();
export type ActionItemEdit = z.infer<typeof actionItemEditSchema>;

export const actionItemEndpoints = defineEndpoints({
  listActionItems: {
    method: "get",
    path: "/action-items",
    summary:
      "List the user's unfinished action items, then those done in the last week, in one page",
    access: STAFF_ROLES,
    response: createPageSchema(actionItemSchema),
  },
  createActionItem: {
    method: "post",
    path: "/cases/:id/action-items",
    summary: "Add an action item for a counsellor or one of the student's teachers",
    access: ["counsellor"],
    params: idParamsSchema,
    body: newActionItemSchema,
    response: actionItemSchema,
    status: 201,
  },
  updateActionItem: {
    method: "patch",
    path: "/action-items/:id",
    summary: "Edit an action item as its author, or set `done` as its assignee or the case's owner",
    access: STAFF_ROLES,
    params: idParamsSchema,
    body: actionItemEditSchema,
    response: actionItemSchema,
  },
  deleteActionItem: {
    method: "delete",
    path: "/action-items/:id",
    summary: "Delete an action item, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
