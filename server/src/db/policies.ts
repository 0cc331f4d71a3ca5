import { type SQL, sql } from "drizzle-orm";
import { type AnyPgColumn, pgPolicy } from "drizzle-orm/pg-core";

// Each predicate wraps its function in a sub-select, so PostgreSQL evaluates it once per
// statement instead of once per row. The functions are in the `acting_user` migration.

export const isActingUser = (userId: AnyPgColumn) => sql`${userId} = (select acting_user_id())`;

export const isOwnSchool = (schoolId: AnyPgColumn) =>
  sql`${schoolId} = (select acting_school_id())`;

export const isCounsellorOf = (schoolId: AnyPgColumn) =>
  sql`${schoolId} = (select counsellor_school_id())`;

export const isParentOf = (studentId: AnyPgColumn) =>
  sql`${studentId} in (select linked_student_ids())`;

export const isTeacherOf = (studentId: AnyPgColumn) =>
  sql`${studentId} in (select taught_student_ids())`;

export const isTeacherOfClass = (classId: AnyPgColumn) =>
  sql`${classId} in (select taught_class_ids())`;

/** The acting user is this student, a linked parent or one of the student's teachers. */
export const isRelatedTo = (studentId: AnyPgColumn) =>
  sql`${studentId} in (select related_student_ids())`;

export const matchAny = (...conditions: SQL[]) => sql`(${sql.join(conditions, sql` or `)})`;

export const matchAll = (...conditions: SQL[]) => sql`(${sql.join(conditions, sql` and `)})`;

export const canSeeStudent = (row: { schoolId: AnyPgColumn; studentId: AnyPgColumn }) =>
  matchAny(isCounsellorOf(row.schoolId), isRelatedTo(row.studentId));

// A table has at most one policy per command. The restricted login is granted exactly the
// commands that have a policy.

export const allowSelect = (condition: SQL) =>
  pgPolicy("select", { for: "select", using: condition });

export const allowInsert = (condition: SQL) =>
  pgPolicy("insert", { for: "insert", withCheck: condition });

export const allowUpdate = (oldRowCondition: SQL, newRowCondition = oldRowCondition) =>
  pgPolicy("update", { for: "update", using: oldRowCondition, withCheck: newRowCondition });

export const allowDelete = (condition: SQL) =>
  pgPolicy("delete", { for: "delete", using: condition });
