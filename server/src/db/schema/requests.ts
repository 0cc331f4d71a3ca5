import { boolean, foreignKey, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { defineIdColumn, defineStudentColumns, defineTimestampColumn } from "../columns";
import {
  allowInsert,
  allowSelect,
  allowUpdate,
  isActingUser,
  isCounsellorOf,
  isRelatedTo,
  matchAll,
  matchAny,
} from "../policies";
import { cases, meetings } from "./cases";
import { referenceStudent, referenceUser } from "./people";

/** A student's or parent's request for a meeting, or a teacher's referral. */
export const meetingRequests = pgTable(
  "meeting_requests",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    senderId: uuid().notNull(),
    reason: text().notNull(),
    alreadyTried: text().notNull().default(""),
    createdAt: defineTimestampColumn().notNull(),
  },
  (table) => {
    const isSender = matchAll(isActingUser(table.senderId), isRelatedTo(table.studentId));
    return [
      unique("meeting_requests_id_school_id_unique").on(table.id, table.schoolId),
      index().on(table.schoolId, table.createdAt),
      index().on(table.senderId, table.createdAt),
      index().on(table.studentId),
      referenceStudent(table),
      referenceUser("sender_fk", table.senderId, table.schoolId),
      allowSelect(matchAny(isCounsellorOf(table.schoolId), isSender)),
      allowInsert(isSender),
      allowUpdate(isSender),
    ];
  },
);

/**
 * How the guidance unit answered a request. It is a separate table because a sender may not learn
 * of a case or a meeting: `list_request_statuses` gives them the resulting status and nothing else.
 */
export const requestAnswers = pgTable(
  "request_answers",
  {
    requestId: uuid().primaryKey(),
    schoolId: uuid().notNull(),
    meetingId: uuid().references(() => meetings.id, { onDelete: "set null" }),
    caseId: uuid().references(() => cases.id, { onDelete: "set null" }),
    /** True once a counsellor marks the request as done, whatever its meeting or case says. */
    closed: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.meetingId),
    index().on(table.caseId),
    foreignKey({
      name: "request_fk",
      columns: [table.requestId, table.schoolId],
      foreignColumns: [meetingRequests.id, meetingRequests.schoolId],
    }).onDelete("cascade"),
    allowSelect(isCounsellorOf(table.schoolId)),
    allowInsert(isCounsellorOf(table.schoolId)),
    allowUpdate(isCounsellorOf(table.schoolId)),
  ],
);
