import type { ClassLayout, RosterStudent } from "@waymark/contract/seating";
import { listUsableDesks } from "@waymark/contract/seating-layout";

import { ACCESS_DENIED, defineError, HttpError } from "../../http/errors";
import { requireClass } from "../classes/classes.queries";
import { assertClassNotEmpty, listEnrolledStudents } from "../enrolments/enrolments.queries";

const GRID_TOO_SMALL = defineError(422, "grid_too_small", {
  en: "grid smaller than class",
  tr: "sıra sayısı sınıf mevcudundan az",
});

export interface Roster {
  className: string;
  students: RosterStudent[];
  studentIds: string[];
}

/**
 * The class that `layout` is for. Answers 403 unless the actor may see it and `layout` names only
 * its students, and 422 unless the grid can seat them all.
 */
export async function requireRoster(layout: ClassLayout): Promise<Roster> {
  const [schoolClass, students] = await Promise.all([
    requireClass(layout.classId),
    listEnrolledStudents(layout.classId),
  ]);
  const studentIds = students.map((student) => student.id);
  const namedIds = [
    ...layout.seats.map((seat) => seat.studentId),
    ...layout.rules.flatMap((rule) => rule.studentIds),
  ];
  if (!namedIds.every((id) => studentIds.includes(id))) throw new HttpError(ACCESS_DENIED);
  assertClassNotEmpty(students);
  if (listUsableDesks(layout).length < students.length) throw new HttpError(GRID_TOO_SMALL);
  return { className: schoolClass.name, students, studentIds };
}
