import { and, eq, isNull, ne, type SQL, sql } from "drizzle-orm";
import { alias, type AnyPgColumn, type PgUpdateSetSource } from "drizzle-orm/pg-core";

import { isActingUser, isCounsellorOf, matchAll, matchAny } from "../../db/policies";
import type { alerts } from "../../db/schema/alerts";
import { cases } from "../../db/schema/cases";
import { users } from "../../db/schema/people";
import type { surveys } from "../../db/schema/surveys";
import type { tasks } from "../../db/schema/tasks";
import { db } from "../../db/scope";
import { updateVersioned } from "../../http/records";
import { isLinkedChild } from "./parents.queries";

type SentRecordTable = typeof tasks | typeof alerts | typeof surveys;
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

/** The number of records of each kind on a profile or a parent's home screen. */
export const LATEST_RECORD_COUNT = 3;

export const studentUsers = alias(users, "student_users");
export const authorUsers = alias(users, "author_users");

function isOutsideClosedCase(caseId: AnyPgColumn): SQL {
  return matchAny(
    isNull(caseId),
    sql`(select ${cases.status} from ${cases} where ${cases.id} = ${caseId}) <> 'closed'`,
  );
}

/** The contract's `SentRecord`. Needs `table` joined to `studentUsers`. */
export function buildSentRecordColumns(table: SentRecordTable, authorId: AnyPgColumn) {
  const isAuthor = isActingUser(authorId);
  const isEditable =
    "caseId" in table ? matchAll(isAuthor, isOutsideClosedCase(table.caseId)) : isAuthor;
  return {
    id: table.id,
    studentId: table.studentId,
    studentName: studentUsers.displayName,
    batchId: table.batchId,
    isEditable: sql<boolean>`${isEditable}`,
    createdAt: table.createdAt,
    version: table.version,
  };
}

/** Filters both sides of the join to `studentUsers`. With one, PostgreSQL may scan all users. */
export function isAboutLinkedChild(table: SentRecordTable) {
  return and(isLinkedChild(table.studentId), isLinkedChild(studentUsers.id));
}

/** Null unless the actor is a counsellor, because a family must not learn that a case exists. */
export function maskCaseId(table: typeof tasks | typeof alerts) {
  return sql<string | null>`case when ${isCounsellorOf(table.schoolId)} then ${table.caseId} end`;
}

/** The upsert clause that makes a repeated send overwrite the first one's content. */
export function buildResendClause<Content>(
  table: SentRecordTable,
  targets: SendTarget[],
  content: Content,
) {
  const isBatch = targets.some((target) => target.batchId);
  return {
    target: isBatch ? [table.batchId, table.studentId] : table.id,
    // A trigger forbids changing `studentId`, so an id reused for another student answers 403.
    set: { ...content, studentId: sql`excluded.student_id` },
  };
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

/** Formats a timestamp as `Date.toISOString` does, for values that Drizzle does not decode. */
export const formatIsoTimestamp = (timestamp: AnyPgColumn | SQL) =>
  sql<string | null>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
