import { RULE_KINDS } from "@waymark/contract/seating-rules";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  unique,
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
  isTeacherOfClass,
  matchAll,
  matchAny,
} from "../policies";
import { referenceClass, referenceStudent, referenceUser, studentProfiles } from "./people";

export const seatingRuleKindEnum = pgEnum("seating_rule_kind", RULE_KINDS);

export const seatingPlans = pgTable(
  "seating_plans",
  {
    id: defineIdColumn(),
    classId: uuid().notNull(),
    schoolId: uuid().notNull(),
    authorId: uuid().notNull(),
    rows: smallint().notNull(),
    cols: smallint().notNull(),
    version: defineVersionColumn(),
    updatedAt: defineTimestampColumn().notNull(),
  },
  (table) => {
    const isClassStaff = matchAny(isCounsellorOf(table.schoolId), isTeacherOfClass(table.classId));
    const isAuthor = matchAll(isActingUser(table.authorId), isClassStaff);
    return [
      unique("seating_plans_id_school_id_unique").on(table.id, table.schoolId),
      index().on(table.schoolId, table.updatedAt),
      referenceClass(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      allowSelect(isClassStaff),
      allowInsert(isAuthor),
      allowUpdate(isAuthor),
      allowDelete(isAuthor),
    ];
  },
);

// Seats and rules are rows, not JSON, so that erasing a student removes them by cascade.

export const seatingSeats = pgTable(
  "seating_seats",
  {
    planId: uuid().notNull(),
    ...defineStudentColumns(),
    row: smallint().notNull(),
    col: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.row, table.col] }),
    unique("seating_seats_student_id_plan_id_unique").on(table.studentId, table.planId),
    referenceStudent(table),
    ...attachToPlan(table),
  ],
);

export const seatingRules = pgTable(
  "seating_rules",
  {
    planId: uuid().notNull(),
    schoolId: uuid().notNull(),
    /** The rule's index in the plan's list. */
    position: smallint().notNull(),
    kind: seatingRuleKindEnum().notNull(),
    studentId: uuid(),
    secondStudentId: uuid(),
    row: smallint(),
    col: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.position] }),
    index().on(table.studentId),
    index().on(table.secondStudentId),
    referenceStudent(table),
    foreignKey({
      name: "second_student_fk",
      columns: [table.secondStudentId, table.schoolId],
      foreignColumns: [studentProfiles.userId, studentProfiles.schoolId],
    }).onDelete("cascade"),
    check(
      "columns_match_kind",
      matchAll(
        sql`(${table.studentId} is not null) = (${table.kind} <> 'blocked')`,
        sql`(${table.secondStudentId} is not null) = (${table.kind} in ('together', 'apart'))`,
        sql`(${table.row} is not null) = (${table.kind} in ('pinned', 'blocked'))`,
        sql`(${table.col} is not null) = (${table.row} is not null)`,
      ),
    ),
    ...attachToPlan(table),
  ],
);

/** Whoever sees the plan reads the row. Its author replaces the rows on each save. */
function attachToPlan({ planId, schoolId }: { planId: AnyPgColumn; schoolId: AnyPgColumn }) {
  // The sub-select is itself subject to the select policy of `seating_plans`.
  const visiblePlan = sql`select from ${seatingPlans} where ${seatingPlans.id} = ${planId}`;
  const isAuthor = sql`exists (${visiblePlan} and ${isActingUser(seatingPlans.authorId)})`;
  return [
    foreignKey({
      name: "plan_fk",
      columns: [planId, schoolId],
      foreignColumns: [seatingPlans.id, seatingPlans.schoolId],
    }).onDelete("cascade"),
    allowSelect(sql`exists (${visiblePlan})`),
    allowInsert(isAuthor),
    allowDelete(isAuthor),
  ];
}
