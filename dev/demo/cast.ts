import type { Role } from "@waymark/contract/common";

/** The named people that the demo school and the tests share. Their keys are their platform ids. */

export const CAST_SCHOOLS = {
  riverside: { name: "Riverside High", active: true, timeZone: "Europe/Istanbul", country: "TR" },
  hillcrest: { name: "Hillcrest School", active: true, timeZone: "Europe/London", country: "GB" },
  oldMill: { name: "Old Mill School", active: false, timeZone: "Europe/London", country: "GB" },
};
export type SchoolKey = keyof typeof CAST_SCHOOLS;

export const CAST_CLASSES = {
  class10B: { name: "10-B", school: "riverside", gradeLevel: 10 },
  class11C: { name: "11-C", school: "riverside", gradeLevel: 11 },
  class8A: { name: "8-A", school: "riverside", gradeLevel: 8 },
  class6A: { name: "6-A", school: "riverside", gradeLevel: 6 },
  hillcrestClass: { name: "9-H", school: "hillcrest", gradeLevel: 9 },
  oldMillClass: { name: "9-M", school: "oldMill", gradeLevel: 9 },
} satisfies Record<string, { name: string; school: SchoolKey; gradeLevel: number }>;
export type ClassKey = keyof typeof CAST_CLASSES;

export interface CastMember {
  role: Role;
  displayName: string;
  privacyCode: string;
  email: string;
  phone?: string;
  school: SchoolKey;
  /** Shown beside the test login. */
  description: string;
  /** A student's first class is their home class. */
  classes: ClassKey[];
  /** The keys of a parent's children. */
  children: string[];
  /** The current year minus a student's birth year. */
  age?: number;
}

function defineMember(
  role: Role,
  displayName: string,
  privacyCode: string,
  details: Partial<CastMember> & { description: string },
): CastMember {
  const email = `${role}.${displayName
    .normalize("NFKD")
    .replaceAll("ı", "i")
    .replace(/[^a-z]/gi, "")
    .toLowerCase()}@example.org`;
  return {
    role,
    displayName,
    privacyCode,
    email,
    school: "riverside",
    classes: [],
    children: [],
    ...details,
  };
}

export const CAST = {
  student: defineMember("student", "Defne Aydın", "STUDENT01", {
    description: "10-B, medium risk",
    classes: ["class10B"],
    age: 16,
    phone: "+12025550101",
  }),
  parent: defineMember("parent", "Sevgi Aydın", "PARENT001", {
    description: "Parent of Defne and Kaan",
    children: ["student", "sibling"],
    phone: "+12025550102",
  }),
  teacher: defineMember("teacher", "Daniel Reyes", "TEACHER01", {
    description: "Teaches 10-B, a class of 30",
    classes: ["class10B"],
    phone: "+12025550103",
  }),
  counsellor: defineMember("counsellor", "Elif Şahin", "COUNSEL01", {
    description: "Sees the whole school",
    phone: "+12025550104",
  }),
  sibling: defineMember("student", "Kaan Aydın", "STUDENT02", {
    description: "8-A, no results yet",
    classes: ["class8A"],
    age: 14,
  }),
  classmate: defineMember("student", "Umut Kara", "STUDENT03", {
    description: "10-B, high risk",
    classes: ["class10B"],
    age: 16,
  }),
  otherStudent: defineMember("student", "Işıl Yılmaz", "STUDENT04", {
    description: "11-C, low attendance",
    classes: ["class11C"],
    age: 17,
  }),
  underageStudent: defineMember("student", "Mina Park", "UNDERAGE1", {
    description: "Underage, so sign-in is refused",
    classes: ["class6A"],
    age: 12,
  }),
  secondParent: defineMember("parent", "Murat Aydın", "PARENT002", {
    description: "Defne's other parent",
    children: ["student"],
  }),
  otherParent: defineMember("parent", "Nur Yılmaz", "PARENT003", {
    description: "Parent of Işıl",
    children: ["otherStudent"],
  }),
  secondTeacher: defineMember("teacher", "Ayşe Çelik", "TEACHER02", {
    description: "Also teaches 10-B",
    classes: ["class10B"],
  }),
  otherTeacher: defineMember("teacher", "Marta Novak", "TEACHER03", {
    description: "Teaches 11-C",
    classes: ["class11C"],
  }),
  secondCounsellor: defineMember("counsellor", "Tom Becker", "COUNSEL02", {
    description: "Elif's colleague",
  }),
  otherSchoolStudent: defineMember("student", "Noah Clarke", "HILLSTUD1", {
    description: "At another school",
    school: "hillcrest",
    classes: ["hillcrestClass"],
    age: 15,
  }),
  otherSchoolCounsellor: defineMember("counsellor", "Grace Mensah", "HILLCOUN1", {
    description: "At another school",
    school: "hillcrest",
  }),
  inactiveSchoolStudent: defineMember("student", "Liam Foster", "INACTIVE1", {
    description: "Their school is not active",
    school: "oldMill",
    classes: ["oldMillClass"],
    age: 15,
  }),
};
export type CastKey = keyof typeof CAST;
