import { and, eq, sql } from "drizzle-orm";

import { classes, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

/** The contract's `Student`. Needs `studentProfiles` joined to `users` and the home class. */
export const studentColumns = {
  id: studentProfiles.userId,
  displayName: users.displayName,
  className: classes.name,
};

const studentListQuery = db
  .select(studentColumns)
  .from(studentProfiles)
  .innerJoin(users, eq(users.id, studentProfiles.userId))
  .leftJoin(classes, eq(classes.id, studentProfiles.classId))
  .where(
    and(
      eq(studentProfiles.schoolId, sql.placeholder("schoolId")),
      eq(users.schoolId, sql.placeholder("schoolId")),
      eq(users.role, "student"),
      eq(users.active, true),
    ),
  )
  .orderBy(users.displayName)
  .prepare("student_list");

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
  return studentListQuery.execute({ schoolId: actor.schoolId });
}

/** Answers 403 unless the actor may see the student. */
export async function requireStudent(studentId: string) {
  return requireRow(await studentQuery.execute({ studentId }));
}
