import { CASE_EVENT_KINDS, CASE_STATUSES } from "@waymark/contract/cases";
import { MEETING_ATTENDEES } from "@waymark/contract/meetings";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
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
  isActingUser,
  isCounsellorOf,
  isTeacherOf,
  matchAll,
  matchAny,
} from "../policies";
import { referenceStudent, referenceUser } from "./people";

// The lifecycle, the closing rule and the column limits are triggers, in the `cases_rules` and
// `former_members_rules` migrations.

export const caseStatusEnum = pgEnum("case_status", CASE_STATUSES);
export const caseEventKindEnum = pgEnum("case_event_kind", CASE_EVENT_KINDS);
export const meetingAttendeeEnum = pgEnum("meeting_attendee", MEETING_ATTENDEES);

/** The acting user is `userId`, and a counsellor of the row's school. */
export const isActingCounsellor = (userId: AnyPgColumn, schoolId: AnyPgColumn) =>
  matchAll(isActingUser(userId), isCounsellorOf(schoolId));

export const cases = pgTable(
  "cases",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    ownerId: uuid().notNull(),
    status: caseStatusEnum().notNull().default("open"),
    openedAt: defineTimestampColumn().notNull(),
    statusChangedAt: defineTimestampColumn().notNull(),
    /** Incremented by a trigger each time the closed case is reopened. */
    openingNumber: integer().notNull().default(1),
  },
  (table) => [
    unique("cases_id_student_id_unique").on(table.id, table.studentId),
    uniqueIndex("one_active_case_per_student")
      .on(table.studentId)
      .where(sql`${table.status} <> 'closed'`),
    index().on(table.studentId),
    index().on(table.schoolId, table.status),
    referenceStudent(table),
    referenceUser("owner_fk", table.ownerId, table.schoolId),
    allowSelect(isCounsellorOf(table.schoolId)),
    allowInsert(
      matchAll(isActingCounsellor(table.ownerId, table.schoolId), sql`${table.status} = 'open'`),
    ),
    // The updated row must belong to the acting user, so a colleague has to take the case over.
    allowUpdate(isCounsellorOf(table.schoolId), isActingCounsellor(table.ownerId, table.schoolId)),
  ],
);

/** The part of a case's timeline that no other record holds. */
export const caseEvents = pgTable(
  "case_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    ...defineStudentColumns(),
    caseId: uuid().notNull(),
    actorId: uuid().notNull(),
    kind: caseEventKindEnum().notNull(),
    at: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.caseId),
    index().on(table.studentId),
    referenceStudent(table),
    referenceCase(table),
    referenceUser("actor_fk", table.actorId, table.schoolId),
    allowSelect(isCounsellorOf(table.schoolId)),
    allowInsert(isActingCounsellor(table.actorId, table.schoolId)),
  ],
);

export const meetings = pgTable(
  "meetings",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    caseId: uuid(),
    authorId: uuid().notNull(),
    /** In the future for a planned meeting. */
    at: defineTimestampColumn().notNull(),
    durationMinutes: integer(),
    topic: text().notNull().default(""),
    attendees: meetingAttendeeEnum().array().notNull().default([]),
    notes: text().notNull().default(""),
    version: defineVersionColumn(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.authorId, table.schoolId);
    return [
      index().on(table.studentId, table.at),
      index().on(table.schoolId, table.studentId, table.at),
      index().on(table.authorId, table.at),
      index().on(table.caseId),
      referenceStudent(table),
      referenceCase(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      allowSelect(isCounsellorOf(table.schoolId)),
      allowInsert(isAuthor),
      allowUpdate(isAuthor),
      allowDelete(isAuthor),
    ];
  },
);

export const actionItems = pgTable(
  "action_items",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    caseId: uuid().notNull(),
    authorId: uuid().notNull(),
    assigneeId: uuid().notNull(),
    text: text().notNull(),
    dueDate: date(),
    done: boolean().notNull().default(false),
    doneAt: defineTimestampColumn(),
    createdAt: defineTimestampColumn().notNull(),
    version: defineVersionColumn(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.authorId, table.schoolId);
    const isAssignedTeacher = matchAll(
      isActingUser(table.assigneeId),
      isTeacherOf(table.studentId),
    );
    const isAssignedCounsellor = isActingCounsellor(table.assigneeId, table.schoolId);
    const isCaseOwner = sql`exists (select from ${cases} where ${cases.id} = ${table.caseId} and ${isActingUser(cases.ownerId)})`;
    return [
      index().on(table.caseId),
      index().on(table.studentId),
      index().on(table.assigneeId, table.done),
      referenceStudent(table),
      referenceCase(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      referenceUser("assignee_fk", table.assigneeId, table.schoolId),
      allowSelect(matchAny(isCounsellorOf(table.schoolId), isAssignedTeacher)),
      allowInsert(isAuthor),
      allowUpdate(matchAny(isAuthor, isAssignedTeacher, isAssignedCounsellor, isCaseOwner)),
      allowDelete(isAuthor),
    ];
  },
);

/** Ties a record to a case of the same student. */
export function referenceCase(table: { caseId: AnyPgColumn; studentId: AnyPgColumn }) {
  return foreignKey({
    name: "case_fk",
    columns: [table.caseId, table.studentId],
    foreignColumns: [cases.id, cases.studentId],
  }).onDelete("cascade");
}
