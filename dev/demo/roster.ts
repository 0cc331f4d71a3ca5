import type { SourceRecord } from "../../server/src/intake/source";
import { CAST, CAST_CLASSES, CAST_SCHOOLS, type CastMember } from "./cast";
import { ADULT_NAMES, FAMILY_NAMES, STUDENT_NAMES } from "./names";
import type { Random } from "./random";

const EXTRA_CLASSES = ["7-A", "9-A", "9-B", "10-A", "11-A", "11-B", "12-A", "12-B"].map((name) => ({
  id: `class${name.replace("-", "")}`,
  name,
  school: "riverside",
  gradeLevel: parseInt(name),
}));
const CLASSES = [
  ...Object.entries(CAST_CLASSES).map(([id, details]) => ({ id, ...details })),
  ...EXTRA_CLASSES,
];

/** With Defne and Umut, 10-B has 30 students. */
const CLASS_10B_GENERATED_COUNT = 28;

type Person = Partial<Omit<CastMember, "classes" | "school">> & {
  id: string;
  school: string;
  classes?: string[];
};

function generateClassMembers(
  { id: classId, school, gradeLevel }: (typeof CLASSES)[number],
  random: Random,
): Person[] {
  const studentCount =
    classId === "class10B" ? CLASS_10B_GENERATED_COUNT : random.drawInteger(21, 27);
  const firstNameOffset = random.drawInteger(0, STUDENT_NAMES.length);
  const families = Array.from({ length: studentCount }, (_, index): Person[] => {
    const id = `${classId}-student${index + 1}`;
    const familyName = random.pickItem(FAMILY_NAMES);
    // The stride is coprime with the list's length, so first names do not repeat in a class.
    const firstName = STUDENT_NAMES[(firstNameOffset + index * 7) % STUDENT_NAMES.length];
    return [
      {
        id,
        school,
        role: "student",
        displayName: `${firstName} ${familyName}`,
        classes: [classId],
        age: gradeLevel + 6,
      },
      {
        id: `${classId}-parent${index + 1}`,
        school,
        role: "parent",
        displayName: `${random.pickItem(ADULT_NAMES)} ${familyName}`,
        children: [id],
      },
    ];
  });
  const teacherName = `${random.pickItem(ADULT_NAMES)} ${random.pickItem(FAMILY_NAMES)}`;
  return [
    {
      id: `${classId}-teacher`,
      school,
      role: "teacher",
      displayName: teacherName,
      classes: [classId],
    },
    ...families.flat(),
  ];
}

/** The cast and their generated classmates, as import records. */
export function generateRoster(currentYear: number, random: Random) {
  const people: Person[] = [
    ...Object.entries(CAST).map(([id, member]) => ({ id, ...member })),
    ...CLASSES.flatMap((schoolClass) => generateClassMembers(schoolClass, random)),
  ];
  return {
    schools: Object.entries(CAST_SCHOOLS).map(([id, school]) => ({
      school_id: id,
      name: school.name,
      active: school.active,
      agreement_ends: `${currentYear + 5}-08-31`,
      time_zone: school.timeZone,
      country: school.country,
      contact_email: `office.${id.toLowerCase()}@example.org`,
      urgent_help:
        "If you or someone else is in danger, call 112. In school hours, come to room 14.",
    })),
    classes: CLASSES.map(({ id, school, name }) => ({ class_id: id, school_id: school, name })),
    people: people.map((person) => ({
      person_id: person.id,
      school_id: person.school,
      role: person.role,
      display_name: person.displayName,
      privacy_code: person.privacyCode,
      email: person.email ?? `${person.id.toLowerCase()}@example.org`,
      phone: person.phone,
      grade_level: CLASSES.find(({ id }) => id === person.classes?.[0])?.gradeLevel,
      birth_year: person.age && currentYear - person.age,
    })),
    enrolments: people.flatMap(({ id, classes = [] }) =>
      classes.map((classId) => ({ class_id: classId, person_id: id })),
    ),
    parent_links: people.flatMap(({ id, children = [] }) =>
      children.map((childId) => ({ parent_id: id, student_id: childId })),
    ),
  } satisfies Record<string, SourceRecord[]>;
}
