import { randomUUID } from "node:crypto";

import { enrolments, studentProfiles, users } from "../../src/db/schema/people";

/** Adds a student with each name to 10-B, beside the cast's two, and returns their ids. */
export async function enrolStudents({ ownerDb, ids }, displayNames) {
  const rows = displayNames.map((displayName) => {
    const id = randomUUID();
    return {
      id,
      userId: id,
      platformId: id,
      privacyCodeHash: id,
      role: "student",
      displayName,
      schoolId: ids.riverside,
      classId: ids.class10B,
    };
  });
  for (const table of [users, studentProfiles, enrolments]) {
    await ownerDb.insert(table).values(rows);
  }
  return rows.map((row) => row.id);
}
