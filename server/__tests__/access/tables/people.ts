import { CAST, CAST_CLASSES, CAST_SCHOOLS } from "../../../../dev/demo/cast";
import {
  classes,
  enrolments,
  parentLinks,
  schools,
  studentProfiles,
  users,
} from "../../../src/db/schema/people";
import { expectSelectOnly, STUDENT_KEYS, VISIBLE_STUDENTS } from "../student-visibility";

const pickIds = (ids, keys) => Object.fromEntries(keys.map((key) => [key, ids[key]]));

function listVisibleUsers(actor) {
  const schoolMembers = Object.keys(CAST).filter((key) => CAST[key].school === CAST[actor].school);
  if (CAST[actor].role === "counsellor") return schoolMembers;
  const staff = schoolMembers.filter((key) => ["teacher", "counsellor"].includes(CAST[key].role));
  return [...new Set([actor, ...staff, ...VISIBLE_STUDENTS[actor]])];
}

export const schoolsEntry = {
  table: schools,
  updateColumn: "active",
  seedRows: ({ ids }) => ({ keys: pickIds(ids, Object.keys(CAST_SCHOOLS)), newRows: { any: {} } }),
  expected: expectSelectOnly((actor) => [CAST[actor].school]),
};

export const usersEntry = {
  table: users,
  updateColumn: "locale",
  seedRows: ({ ids }) => ({ keys: pickIds(ids, Object.keys(CAST)), newRows: { any: {} } }),
  expected: Object.fromEntries(
    Object.keys(VISIBLE_STUDENTS).map((actor) => [
      actor,
      { select: listVisibleUsers(actor), update: [actor] },
    ]),
  ),
};

export const studentProfilesEntry = {
  table: studentProfiles,
  keyExpression: "user_id",
  updateColumn: "birth_year",
  seedRows: ({ ids }) => ({
    keys: pickIds(ids, STUDENT_KEYS),
    newRows: { parentAsStudent: { userId: ids.parent, schoolId: ids.riverside } },
  }),
  expected: expectSelectOnly((actor) => VISIBLE_STUDENTS[actor]),
};

export const classesEntry = {
  table: classes,
  updateColumn: "name",
  seedRows: ({ ids }) => ({
    keys: pickIds(ids, Object.keys(CAST_CLASSES)),
    newRows: { newClass: { platformId: "new", name: "9-Z", schoolId: ids.riverside } },
  }),
  expected: expectSelectOnly((actor) => [
    ...new Set(VISIBLE_STUDENTS[actor].map((key) => CAST[key].classes[0])),
  ]),
};

const CLASS_10B = ["student", "classmate", "teacher", "secondTeacher"];
const CLASS_11C = ["otherStudent", "otherTeacher"];
const RIVERSIDE_ENROLLED = [...CLASS_10B, ...CLASS_11C, "sibling", "underageStudent"];

export const enrolmentsEntry = {
  table: enrolments,
  keyExpression: "user_id",
  updateColumn: "class_id",
  seedRows: ({ ids }) => ({
    keys: pickIds(ids, [...RIVERSIDE_ENROLLED, "otherSchoolStudent"]),
    newRows: {
      anotherClass: { classId: ids.class11C, userId: ids.teacher, schoolId: ids.riverside },
    },
  }),
  expected: {
    ...expectSelectOnly((actor) => (CAST[actor].role === "student" ? [actor] : [])),
    teacher: { select: CLASS_10B },
    secondTeacher: { select: CLASS_10B },
    otherTeacher: { select: CLASS_11C },
    counsellor: { select: RIVERSIDE_ENROLLED },
    secondCounsellor: { select: RIVERSIDE_ENROLLED },
    otherSchoolCounsellor: { select: ["otherSchoolStudent"] },
  },
};

const ALL_LINKS = [
  "parentToStudent",
  "parentToSibling",
  "secondParent",
  "otherParent",
  "blocked",
  "inactive",
];

export const parentLinksEntry = {
  table: parentLinks,
  keyExpression: "parent_id || ' ' || student_id",
  updateColumn: "blocked",
  async seedRows({ ids, insertRow, getStudentColumns }) {
    await insertRow(parentLinks, {
      parentId: ids.otherParent,
      ...getStudentColumns("student"),
      blocked: true,
    });
    await insertRow(parentLinks, {
      parentId: ids.otherParent,
      ...getStudentColumns("sibling"),
      active: false,
    });
    return {
      keys: {
        parentToStudent: `${ids.parent} ${ids.student}`,
        parentToSibling: `${ids.parent} ${ids.sibling}`,
        secondParent: `${ids.secondParent} ${ids.student}`,
        otherParent: `${ids.otherParent} ${ids.otherStudent}`,
        blocked: `${ids.otherParent} ${ids.student}`,
        inactive: `${ids.otherParent} ${ids.sibling}`,
      },
      newRows: { anotherChild: { parentId: ids.parent, ...getStudentColumns("classmate") } },
    };
  },
  expected: {
    parent: { select: ["parentToStudent", "parentToSibling"] },
    secondParent: { select: ["secondParent"] },
    otherParent: { select: ["otherParent"] },
    counsellor: { select: ALL_LINKS },
    secondCounsellor: { select: ALL_LINKS },
  },
};
