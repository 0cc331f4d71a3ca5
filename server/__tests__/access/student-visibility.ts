import { CAST } from "../../../dev/demo/cast";

export const STUDENT_KEYS = Object.keys(CAST).filter((key) => CAST[key].role === "student");

const RIVERSIDE_STUDENTS = ["student", "sibling", "classmate", "otherStudent", "underageStudent"];

export const VISIBLE_STUDENTS = {
  student: ["student"],
  sibling: ["sibling"],
  classmate: ["classmate"],
  otherStudent: ["otherStudent"],
  parent: ["student", "sibling"],
  secondParent: ["student"],
  otherParent: ["otherStudent"],
  teacher: ["student", "classmate"],
  secondTeacher: ["student", "classmate"],
  otherTeacher: ["otherStudent"],
  counsellor: RIVERSIDE_STUDENTS,
  secondCounsellor: RIVERSIDE_STUDENTS,
  otherSchoolStudent: ["otherSchoolStudent"],
  otherSchoolCounsellor: ["otherSchoolStudent"],
};

/** Builds a read-only `expected` from each actor's selectable labels. */
export function expectSelectOnly(listLabels) {
  return Object.fromEntries(
    Object.keys(VISIBLE_STUDENTS).map((actor) => [actor, { select: listLabels(actor) }]),
  );
}
