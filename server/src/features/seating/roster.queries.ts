import type { ClassLayout, RosterStudent } from "@waymark/contract/seating";
import { listUsableDesks } from "@waymark/contract/seating-layout";
import { and, eq, sql } from "drizzle-orm";

import { enrolments, studentProfiles, users } from "../../db/schema/people";
import { db } from "../../db/scope";
import { ACCESS_DENIED, HttpError } from "../../http/errors";
import { requireClass } from "../classes/classes.queries";
import { CLASS_EMPTY, GRID_TOO_SMALL } from "./seating.errors";

export interface Roster {
  className: string;
  students: RosterStudent[];
  studentIds: string[];
}

const rosterQuery = db
  .select({ id: users.id, displayName: users.displayName })
  .from(enrolments)
  .innerJoin(studentProfiles, eq(studentProfiles.userId, enrolments.userId))
  .innerJoin(users, eq(users.id, enrolments.userId))
  .where(and(eq(enrolments.classId, sql.placeholder("classId")), eq(users.active, true)))
  .prepare("seating_roster");

export function listRosterStudents(classId: string): Promise<RosterStudent[]> {
  return rosterQuery.execute({ classId });
}

/**
 * The class that `layout` is for. Answers 403 unless the actor may see it and `layout` names only
 * its students, and 422 unless the grid can seat them all.
 */
export async function requireRoster(layout: ClassLayout): Promise<Roster> {
  const [schoolClass, students] = await Promise.all([
    requireClass(layout.classId),
    listRosterStudents(layout.classId),
  ]);
  const studentIds = students.map((student) => student.id);
  const namedIds = [
    ...layout.seats.map((seat) => seat.studentId),
    ...layout.rules.flatMap((rule) => rule.studentIds),
  ];
  if (!namedIds.every((id) => studentIds.includes(id))) throw new HttpError(ACCESS_DENIED);
  if (students.length === 0) throw new HttpError(CLASS_EMPTY);
  if (listUsableDesks(layout).length < students.length) throw new HttpError(GRID_TOO_SMALL);
  return { className: schoolClass.name, students, studentIds };
}
