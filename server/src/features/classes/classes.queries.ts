import { isStaffRole } from "@waymark/contract/common";
import { and, count, eq, inArray, sql } from "drizzle-orm";

import { classes, enrolments, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

const classListQuery = db
  .select({
    id: classes.id,
    schoolId: classes.schoolId,
    name: classes.name,
    studentCount: count(users.id),
  })
  .from(classes)
  .leftJoin(
    enrolments,
    and(eq(enrolments.classId, classes.id), eq(enrolments.schoolId, classes.schoolId)),
  )
  .leftJoin(
    users,
    and(
      eq(users.id, enrolments.userId),
      eq(users.schoolId, classes.schoolId),
      eq(users.role, "student"),
      eq(users.active, true),
    ),
  )
  .where(and(eq(classes.schoolId, sql.placeholder("schoolId")), eq(classes.active, true)))
  .groupBy(classes.id)
  .prepare("class_list");

/** Puts "9-A" before "10-A". */
const nameCollator = new Intl.Collator("en", { numeric: true });

export async function listClasses(actor: Actor) {
  const rows = await classListQuery.execute({ schoolId: actor.schoolId });
  return rows
    .map((row) => ({ ...row, studentCount: isStaffRole(actor.role) ? row.studentCount : null }))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Answers 403 unless the actor may see the class. */
export async function requireClass(classId: string) {
  return requireRow(
    await db
      .select({ id: classes.id, schoolId: classes.schoolId, name: classes.name })
      .from(classes)
      .where(eq(classes.id, classId)),
  );
}

export async function listTeacherIds(classId: string): Promise<string[]> {
  const teachers = await db
    .select({ id: users.id })
    .from(enrolments)
    .innerJoin(users, eq(users.id, enrolments.userId))
    .where(and(eq(enrolments.classId, classId), eq(users.role, "teacher"), eq(users.active, true)));
  return teachers.map((teacher) => teacher.id);
}

/** A condition on `studentProfiles`. */
export function isEnrolledIn(classId: string) {
  return inArray(
    studentProfiles.userId,
    db.select({ id: enrolments.userId }).from(enrolments).where(eq(enrolments.classId, classId)),
  );
}
