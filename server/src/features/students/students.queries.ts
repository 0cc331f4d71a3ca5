import type { Role } from "@waymark/contract/common";
import { and, eq, type Placeholder, sql } from "drizzle-orm";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

/** The contract's `Student`. Needs `studentProfiles` joined to `users` and the home class. */
export const studentColumns = {
  id: studentProfiles.userId,
  displayName: users.displayName,
  className: classes.name,
};

/**
 * The current students that a role sees. Row security would filter a whole school to the same
 * rows, but starting from a family's or a teacher's few ids is much faster.
 */
export function isCurrentStudentOf(role: Role, schoolId: string | Placeholder) {
  return and(
    role === "counsellor"
      ? and(eq(studentProfiles.schoolId, schoolId), eq(users.schoolId, schoolId))
      : sql`${studentProfiles.userId} = any (array(select related_student_ids()))`,
    eq(users.role, "student"),
    eq(users.active, true),
  );
}

const prepareStudentList = (role: Role) =>
  db
    .select(studentColumns)
    .from(studentProfiles)
    .innerJoin(users, eq(users.id, studentProfiles.userId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .where(isCurrentStudentOf(role, sql.placeholder("schoolId")))
    .orderBy(users.displayName)
    .prepare(`${role}_student_list`);

const STUDENT_LIST_QUERIES = {
  student: prepareStudentList("student"),
  parent: prepareStudentList("parent"),
  teacher: prepareStudentList("teacher"),
  counsellor: prepareStudentList("counsellor"),
};

const studentQuery = db
  .select({
    ...studentColumns,
    classId: studentProfiles.classId,
    gradeLevel: studentProfiles.gradeLevel,
    birthYear: studentProfiles.birthYear,
  })
  .from(studentProfiles)
  .innerJoin(users, eq(users.id, studentProfiles.userId))
  .leftJoin(classes, eq(classes.id, studentProfiles.classId))
  .where(eq(studentProfiles.userId, sql.placeholder("studentId")))
  .prepare("student");

export function listStudents(actor: Actor) {
  return STUDENT_LIST_QUERIES[actor.role].execute({ schoolId: actor.schoolId });
}

/** Answers 403 unless the actor may see the student. */
export async function requireStudent(studentId: string) {
  return requireRow(await studentQuery.execute({ studentId }));
}
