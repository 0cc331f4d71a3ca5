import { ALERT_KINDS } from "@waymark/contract/alerts";
import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineStudentColumns, defineTimestampColumn } from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  allowUpdate,
  isActingUser,
  isCounsellorOf,
  isParentOf,
  matchAll,
  matchAny,
} from "../policies";
import { defineSentRecordColumns, isNullOrOwnBatch } from "./batches";
import { isActingCounsellor, referenceCase } from "./cases";
import { isActingParent, referenceParentLink } from "./parent-records";
import { referenceStudent, referenceUser } from "./people";

// Triggers in the `family_rules` migration limit the columns that the author and a parent change,
// and clear the recipients' times when an alert's content changes.

export const alertKindEnum = pgEnum("alert_kind", ALERT_KINDS);

export const alerts = pgTable(
  "alerts",
  {
    ...defineSentRecordColumns(),
    caseId: uuid(),
    fromId: uuid().notNull(),
    kind: alertKindEnum().notNull(),
    title: text().notNull().default(""),
    text: text().notNull(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.fromId, table.schoolId);
    const isRecipient = matchAll(
      isParentOf(table.studentId),
      sql`${table.id} in (select received_alert_ids())`,
    );
    return [
      unique("alerts_batch_id_student_id_unique").on(table.batchId, table.studentId),
      index().on(table.studentId, table.createdAt),
      index().on(table.schoolId, table.kind, table.createdAt),
      index().on(table.caseId),
      referenceStudent(table),
      referenceCase(table),
      referenceUser("from_fk", table.fromId, table.schoolId),
      allowSelect(matchAny(isCounsellorOf(table.schoolId), isRecipient)),
      allowInsert(matchAll(isAuthor, isNullOrOwnBatch(table.batchId))),
      allowUpdate(isAuthor),
      allowDelete(isAuthor),
    ];
  },
);

export const alertRecipients = pgTable(
  "alert_recipients",
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: "cascade" }),
    parentId: uuid().notNull(),
    ...defineStudentColumns(),
    readAt: defineTimestampColumn(),
    acknowledgedAt: defineTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.parentId] }),
    index().on(table.parentId),
    index().on(table.schoolId),
    index().on(table.studentId),
    referenceStudent(table),
    referenceParentLink(table),
    allowSelect(matchAny(isActingParent(table), isCounsellorOf(table.schoolId))),
    allowInsert(
      matchAll(
        sql`exists (select from ${alerts} where ${alerts.id} = ${table.alertId} and ${alerts.studentId} = ${table.studentId} and ${isActingUser(alerts.fromId)})`,
        sql`${table.parentId} in (select family_member_ids(${table.studentId}))`,
        sql`${table.readAt} is null and ${table.acknowledgedAt} is null`,
      ),
    ),
    allowUpdate(isActingParent(table)),
  ],
);
