import { and, eq, sql } from "drizzle-orm";

import { enrolments, users } from "../../db/schema/people";
import { db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";

const CLASS_EMPTY = defineError(422, "class_empty", {
  en: "This class has no students.",
  tr: "Bu sınıfta öğrenci yok.",
});

const enrolledStudentsQuery = db
  .select({ id: users.id, displayName: users.displayName })
  .from(enrolments)
  .innerJoin(users, eq(users.id, enrolments.userId))
  .where(
    and(
      eq(enrolments.classId, sql.placeholder("classId")),
      eq(users.role, "student"),
      eq(users.active, true),
    ),
  )
  .orderBy(enrolments.userId)
  .prepare("enrolled_students");

/** Ordered by id, so that concurrent sends to a class lock their rows in the same order. */
export function listEnrolledStudents(classId: string) {
  return enrolledStudentsQuery.execute({ classId });
}

export function assertClassNotEmpty(students: unknown[]): void {
  if (students.length === 0) throw new HttpError(CLASS_EMPTY);
}
