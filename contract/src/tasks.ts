import * as z from "zod";

import { batchEditFields, batchSchema, sentRecordSchema } from "./batches";
import {
  createFields,
  createPageSchema,
  createTextSchema,
  cursorQuerySchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

export const TASK_KINDS = ["task", "recommendation"] as const;
export const TASK_STATUSES = ["open", "done"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskSchema = sentRecordSchema.extend({
  /** Always null for a student. */
  caseId: idSchema.nullable(),
  authorId: idSchema,
  authorName: z.string(),
  kind: z.enum(TASK_KINDS),
  title: z.string(),
  detail: z.string(),
  dueDate: dateSchema.nullable(),
  status: z.enum(TASK_STATUSES),
  studentNote: z.string(),
  doneAt: timestampSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

/** What the author writes. */
export const taskContentSchema = z.object({
  kind: z.enum(TASK_KINDS).optional(),
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  detail: createTextSchema(MAX_NOTE_LENGTH),
  dueDate: dateSchema.nullish(),
});
export type TaskContent = z.infer<typeof taskContentSchema>;

/** What the student writes. */
export const taskNoteSchema = z.object({ studentNote: createTextSchema(MAX_NOTE_LENGTH) });

const taskChangesSchema = taskContentSchema
  .extend({ ...taskNoteSchema.shape, status: z.enum(TASK_STATUSES), ...batchEditFields })
  .partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

export const taskEndpoints = defineEndpoints({
  listTasks: {
    method: "get",
    path: "/students/:id/tasks",
    summary: "List a student's tasks, newest first, or all the open ones by due date",
    access: ["student", "counsellor"],
    params: idParamsSchema,
    query: cursorQuerySchema.extend({ status: z.enum(TASK_STATUSES).optional() }),
    response: createPageSchema(taskSchema),
  },
  getTask: {
    method: "get",
    path: "/tasks/:id",
    summary: "Read a task",
    access: ["student", "counsellor"],
    params: idParamsSchema,
    response: taskSchema,
  },
  createTask: {
    method: "post",
    path: "/tasks",
    summary: "Send a task or a recommendation to a student",
    access: ["counsellor"],
    body: taskContentSchema.extend({
      ...createFields,
      studentId: idSchema,
      caseId: idSchema.nullish(),
    }),
    response: taskSchema,
    status: 201,
  },
  createClassTasks: {
    method: "post",
    path: "/classes/:id/tasks",
    summary: "Send a task or a recommendation to every student of a class",
    access: ["counsellor"],
    params: idParamsSchema,
    body: taskContentSchema.extend(createFields),
    response: batchSchema,
    status: 201,
  },
  updateTask: {
    method: "patch",
    path: "/tasks/:id",
    summary: "Change a task's status and note as its student, or its content as its author",
    access: ["student", "counsellor"],
    params: idParamsSchema,
    body: taskChangesSchema,
    response: taskSchema,
  },
  deleteTask: {
    method: "delete",
    path: "/tasks/:id",
    summary: "Delete a task, as its author",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
