import type { SurveyWindow } from "@waymark/contract/surveys";
import type { TaskContent } from "@waymark/contract/tasks";
import { and, eq, ne, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";

import type { alerts } from "../../db/schema/alerts";
import type { surveys } from "../../db/schema/surveys";
import type { tasks } from "../../db/schema/tasks";
import { type Actor, db } from "../../db/scope";
import { assertUnedited, updateVersioned } from "../../http/records";
import type { SentRecordTable } from "./sent-records.queries";

type SentRecordChanges =
  | PgUpdateSetSource<typeof tasks>
  | PgUpdateSetSource<typeof alerts>
  | PgUpdateSetSource<typeof surveys>;

/** The student of a new record, with the client's `id` or, for a class, the `batchId`. */
export interface SendTarget {
  studentId: string;
  id?: string;
  batchId?: string;
  caseId?: string | null;
}

/** Inserts a task or a survey per target. A repeated request replaces their content. */
export async function insertSentRecords(
  table: typeof tasks | typeof surveys,
  { id: authorId, schoolId }: Actor,
  targets: SendTarget[],
  content: TaskContent | SurveyWindow,
  createdAt: Date,
): Promise<void> {
  const isBatch = targets.some((target) => target.batchId);
  const rows = await db
    .insert(table)
    .values(targets.map((target) => ({ ...content, ...target, authorId, schoolId, createdAt })))
    .onConflictDoUpdate({
      target: isBatch ? [table.batchId, table.studentId] : table.id,
      // A trigger forbids changing `studentId`, so an id reused for another student answers 403.
      set: { ...content, studentId: sql`excluded.student_id` },
    })
    .returning({ version: table.version });
  rows.forEach(assertUnedited);
}

/** Matches the other records of the batch that `recordId` belongs to, if it belongs to one. */
export function isBatchSiblingOf(table: SentRecordTable, recordId: string) {
  return and(
    eq(table.batchId, sql`(select batch_id from ${table} where id = ${recordId})`),
    ne(table.id, recordId),
  );
}

/** `updateVersioned`, which with `isBatchEdit` also changes the rest of the record's batch. */
export async function updateSentRecord(
  table: SentRecordTable,
  recordId: string,
  { isBatchEdit, ...changes }: SentRecordChanges & { version?: number; isBatchEdit?: boolean },
): Promise<void> {
  await updateVersioned(table, recordId, changes);
  if (isBatchEdit) {
    await db
      .update(table)
      .set({ ...changes, version: sql`${table.version} + 1` })
      .where(isBatchSiblingOf(table, recordId));
  }
}
