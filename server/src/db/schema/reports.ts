import { REPORT_STATUSES } from "@waymark/contract/reports";
import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineIdColumn, defineStudentColumns, defineTimestampColumn } from "../columns";
import { allowSelect, canSeeStudent } from "../policies";
import { referenceStudent, referenceUser } from "./people";

export const reportStatusEnum = pgEnum("report_status", REPORT_STATUSES);

export const reports = pgTable(
  "reports",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    /** Set on a report imported from the web platform. */
    platformId: text().unique("reports_platform_id_unique"),
    authorId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    status: reportStatusEnum().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.studentId, table.createdAt),
    referenceStudent(table),
    referenceUser("author_fk", table.authorId, table.schoolId),
    allowSelect(canSeeStudent(table)),
  ],
);
