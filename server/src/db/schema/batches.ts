import { BATCH_KINDS } from "@waymark/contract/batches";
import { sql } from "drizzle-orm";
import { type AnyPgColumn, index, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import {
  defineIdColumn,
  defineStudentColumns,
  defineTimestampColumn,
  defineVersionColumn,
} from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  isActingUser,
  isCounsellorOf,
  matchAny,
} from "../policies";
import { isActingCounsellor } from "./cases";
import { referenceClass, referenceUser } from "./people";

export const batchKindEnum = pgEnum("batch_kind", BATCH_KINDS);

/** One send to a whole class. Deleting it deletes each student's task, alert or survey. */
export const batches = pgTable(
  "batches",
  {
    id: defineIdColumn(),
    schoolId: uuid().notNull(),
    classId: uuid().notNull(),
    authorId: uuid().notNull(),
    kind: batchKindEnum().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.authorId, table.schoolId);
    return [
      index().on(table.classId, table.createdAt),
      referenceClass(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      allowSelect(isCounsellorOf(table.schoolId)),
      allowInsert(isAuthor),
      allowDelete(isAuthor),
    ];
  },
);

/** The columns that a task, an alert and a survey share. */
export const defineSentRecordColumns = () => ({
  id: defineIdColumn(),
  ...defineStudentColumns(),
  batchId: uuid().references(() => batches.id, { onDelete: "cascade" }),
  createdAt: defineTimestampColumn().notNull(),
  version: defineVersionColumn(),
});

export const isNullOrOwnBatch = (batchId: AnyPgColumn) =>
  matchAny(
    sql`${batchId} is null`,
    sql`exists (select from ${batches} where ${batches.id} = ${batchId} and ${isActingUser(batches.authorId)})`,
  );
