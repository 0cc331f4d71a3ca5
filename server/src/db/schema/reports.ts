import { REPORT_STATUSES } from "@waymark/contract/reports";
import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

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
  allowUpdate,
  isCounsellorOf,
  isRelatedTo,
  matchAll,
  matchAny,
} from "../policies";
import { isActingCounsellor, referenceCase } from "./cases";
import { referenceStudent, referenceUser } from "./people";

export const reportStatusEnum = pgEnum("report_status", REPORT_STATUSES);

export const reports = pgTable(
  "reports",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    /** Set on a report imported from the web platform. */
    platformId: text().unique("reports_platform_id_unique"),
    /** Set on a report that a counsellor wrote. */
    caseId: uuid(),
    authorId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    status: reportStatusEnum().notNull(),
    createdAt: defineTimestampColumn().notNull(),
    finalisedAt: defineTimestampColumn(),
    /** The case's `openingNumber` when the report was finalised. Set by a trigger. */
    caseOpeningNumber: integer(),
    version: defineVersionColumn(),
  },
  (table) => {
    const isOwnReport = matchAll(
      isActingCounsellor(table.authorId, table.schoolId),
      sql`${table.caseId} is not null`,
    );
    const isOwnDraft = matchAll(isOwnReport, sql`${table.status} = 'draft'`);
    const isImportedOrShared = matchAny(
      sql`${table.caseId} is null`,
      sql`${table.id} in (select shared_report_ids())`,
    );
    return [
      index().on(table.studentId, table.createdAt),
      index()
        .on(table.caseId)
        .where(sql`${table.caseId} is not null`),
      check("single_source", sql`${table.platformId} is null or ${table.caseId} is null`),
      referenceStudent(table),
      referenceCase(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      allowSelect(
        matchAny(
          isCounsellorOf(table.schoolId),
          matchAll(isRelatedTo(table.studentId), isImportedOrShared),
        ),
      ),
      allowInsert(isOwnDraft),
      allowUpdate(isOwnDraft, isOwnReport),
      allowDelete(isOwnDraft),
    ];
  },
);

/** Who in the family may read a final case report. Withdrawing deletes the row. */
export const reportShares = pgTable(
  "report_shares",
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: "cascade" }),
    recipientId: uuid().notNull(),
    ...defineStudentColumns(),
    sharedAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.recipientId] }),
    index().on(table.recipientId),
    index().on(table.studentId),
    referenceStudent(table),
    referenceUser("recipient_fk", table.recipientId, table.schoolId),
    allowSelect(isCounsellorOf(table.schoolId)),
    allowInsert(
      matchAll(
        isCounsellorOf(table.schoolId),
        sql`${table.recipientId} in (select family_member_ids(${table.studentId}))`,
        sql`exists (select from ${reports} where ${reports.id} = ${table.reportId} and ${reports.studentId} = ${table.studentId} and ${reports.caseId} is not null and ${reports.status} = 'final')`,
      ),
    ),
    allowDelete(isCounsellorOf(table.schoolId)),
  ],
);
