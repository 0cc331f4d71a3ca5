import { TASK_KINDS, TASK_STATUSES } from "@waymark/contract/tasks";
import { sql } from "drizzle-orm";
import { date, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineTimestampColumn } from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  allowUpdate,
  isActingUser,
  isCounsellorOf,
  matchAll,
  matchAny,
} from "../policies";
import { defineSentRecordColumns, isNullOrOwnBatch } from "./batches";
import { isActingCounsellor, referenceCase } from "./cases";
import { referenceStudent, referenceUser } from "./people";

export const taskKindEnum = pgEnum("task_kind", TASK_KINDS);
export const taskStatusEnum = pgEnum("task_status", TASK_STATUSES);

/** Triggers in the `family_rules` migration limit the columns that the student and author change. */
export const tasks = pgTable(
  "tasks",
  {
    ...defineSentRecordColumns(),
    caseId: uuid(),
    authorId: uuid().notNull(),
    kind: taskKindEnum().notNull().default("task"),
    title: text().notNull(),
    detail: text().notNull().default(""),
    dueDate: date(),
    status: taskStatusEnum().notNull().default("open"),
    studentNote: text().notNull().default(""),
    doneAt: defineTimestampColumn(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.authorId, table.schoolId);
    const isStudent = isActingUser(table.studentId);
    const hasNoProgress = sql`${table.status} = 'open' and ${table.studentNote} = ''`;
    return [
      unique("tasks_batch_id_student_id_unique").on(table.batchId, table.studentId),
      index().on(table.studentId, table.createdAt),
      index().on(table.caseId),
      referenceStudent(table),
      referenceCase(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      allowSelect(matchAny(isStudent, isCounsellorOf(table.schoolId))),
      allowInsert(matchAll(isAuthor, isNullOrOwnBatch(table.batchId), hasNoProgress)),
      allowUpdate(matchAny(isStudent, isAuthor)),
      allowDelete(isAuthor),
    ];
  },
);
