import * as z from "zod";

import {
  createPageSchema,
  cursorQuerySchema,
  editFields,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

export const BATCH_KINDS = ["task", "alert", "survey"] as const;
export type BatchKind = (typeof BATCH_KINDS)[number];

/** The fields that a task, an alert and a survey share. */
export const sentRecordSchema = z.object({
  id: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  /** Set when the record was sent to a whole class. */
  batchId: idSchema.nullable(),
  /** True for the author, unless the record's case is closed. */
  isEditable: z.boolean(),
  createdAt: timestampSchema,
  version: z.int(),
});
export type SentRecord = z.infer<typeof sentRecordSchema>;

/** With `isBatchEdit`, the edit also applies to every other record of the same batch. */
export const batchEditFields = { ...editFields, isBatchEdit: z.boolean().optional() };

/** One send to a whole class, which stores a separate record for each student. */
const batchSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(BATCH_KINDS),
  classId: idSchema,
  className: z.string(),
  authorId: idSchema,
  /** Null for surveys. */
  title: z.string().nullable(),
  createdAt: timestampSchema,
  recordCount: z.int(),
  /** Tasks that are done, or alerts and surveys with a response from at least one parent. */
  completedCount: z.int(),
});
export type BatchSummary = z.infer<typeof batchSummarySchema>;

export const batchSchema = batchSummarySchema.extend({
  students: z.array(
    z.object({
      id: idSchema,
      displayName: z.string(),
      /** Null for a student of the class who has no record in the batch. */
      recordId: idSchema.nullable(),
      isCompleted: z.boolean(),
    }),
  ),
});
export type Batch = z.infer<typeof batchSchema>;

export const batchEndpoints = defineEndpoints({
  listBatches: {
    method: "get",
    path: "/classes/:id/batches",
    summary: "List what was sent to a whole class, newest first",
    access: ["counsellor"],
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createPageSchema(batchSummarySchema),
  },
  getBatch: {
    method: "get",
    path: "/batches/:id",
    summary: "Read one send to a class, with each student's outcome",
    access: ["counsellor"],
    params: idParamsSchema,
    response: batchSchema,
  },
  deleteBatch: {
    method: "delete",
    path: "/batches/:id",
    summary: "Delete one send to a class, with every student's record",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
