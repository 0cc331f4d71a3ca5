import { randomUUID } from "node:crypto";

import { CAST, CAST_CLASSES, CAST_SCHOOLS } from "../../../dev/demo/cast";
import {
  classes,
  enrolments,
  parentLinks,
  schools,
  studentProfiles,
  users,
} from "../../src/db/schema/people";

/** Inserts the cast's roster and returns every school, class and person id by its cast key. */
export async function seedCast({ ownerDb, hasher, clock }) {
  const ids = Object.fromEntries(
    Object.keys({ ...CAST_SCHOOLS, ...CAST_CLASSES, ...CAST }).map((key) => [key, randomUUID()]),
  );
  const toRows = (group) =>
    Object.entries(group).map(([key, entry]) => ({
      ...entry,
      id: ids[key],
      platformId: key,
      schoolId: ids[entry.school],
    }));
  const people = toRows(CAST);

  await ownerDb.insert(schools).values(
    toRows(CAST_SCHOOLS).map((school) => ({
      ...school,
      agreementEnds: "2099-12-31",
      contactEmail: `office.${school.platformId.toLowerCase()}@example.org`,
    })),
  );
  await ownerDb.insert(classes).values(toRows(CAST_CLASSES));
  await ownerDb.insert(users).values(
    people.map((person) => ({
      ...person,
      privacyCodeHash: hasher.hashPrivacyCode(person.privacyCode),
    })),
  );
  await ownerDb.insert(studentProfiles).values(
    people
      .filter((person) => person.role === "student")
      .map(({ id, schoolId, age, classes: [homeClass] }) => ({
        userId: id,
        schoolId,
        classId: ids[homeClass],
        gradeLevel: CAST_CLASSES[homeClass].gradeLevel,
        birthYear: clock.getTime().getUTCFullYear() - age,
      })),
  );
  await ownerDb.insert(enrolments).values(
    people.flatMap((person) =>
      person.classes.map((key) => ({
        classId: ids[key],
        userId: person.id,
        schoolId: person.schoolId,
      })),
    ),
  );
  await ownerDb.insert(parentLinks).values(
    people.flatMap((person) =>
      person.children.map((key) => ({
        studentId: ids[key],
        parentId: person.id,
        schoolId: person.schoolId,
      })),
    ),
  );
  return ids;
}
