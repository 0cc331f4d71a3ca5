import { and, isNull, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { isActingUser, isCounsellorOf, matchAll, matchAny } from "../../db/policies";
import type { alerts } from "../../db/schema/alerts";
import { cases } from "../../db/schema/cases";
import type { surveys } from "../../db/schema/surveys";
import type { tasks } from "../../db/schema/tasks";
import { studentUsers } from "../../db/user-aliases";
import { isLinkedChild } from "./parents.queries";

export type SentRecordTable = typeof tasks | typeof alerts | typeof surveys;

/** The number of records of each kind on a profile or a parent's home screen. */
export const LATEST_RECORD_COUNT = 3;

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

/** Formats a timestamp as `Date.toISOString` does, for values that Drizzle does not decode. */
export const formatIsoTimestamp = (timestamp: AnyPgColumn | SQL) =>
  sql<string | null>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
