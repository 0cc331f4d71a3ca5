import type { InterestRatings } from "@waymark/contract/careers";
import { and, eq, sql } from "drizzle-orm";

import { careerPreferences, savedCareers } from "../../db/schema/careers";
import { type Actor, db } from "../../db/scope";

const savedCodeListQuery = db
  .select({ occupationCode: savedCareers.occupationCode })
  .from(savedCareers)
  .where(eq(savedCareers.studentId, sql.placeholder("studentId")))
  .prepare("saved_career_list");

const ratingsQuery = db
  .select({ ratings: careerPreferences.ratings })
  .from(careerPreferences)
  .where(eq(careerPreferences.studentId, sql.placeholder("studentId")))
  .prepare("career_ratings");

export async function listSavedCodes(studentId: string): Promise<Set<string>> {
  const rows = await savedCodeListQuery.execute({ studentId });
  return new Set(rows.map((row) => row.occupationCode));
}

export async function findRatings(studentId: string): Promise<InterestRatings | null> {
  const [preferences] = await ratingsQuery.execute({ studentId });
  return preferences?.ratings ?? null;
}

/** An unknown `occupationCode` violates the foreign key, which answers 403. */
export async function saveCareer(student: Actor, occupationCode: string): Promise<void> {
  await db
    .insert(savedCareers)
    .values({ studentId: student.id, schoolId: student.schoolId, occupationCode })
    .onConflictDoNothing();
}

export async function removeCareer(student: Actor, occupationCode: string): Promise<void> {
  await db
    .delete(savedCareers)
    .where(
      and(eq(savedCareers.studentId, student.id), eq(savedCareers.occupationCode, occupationCode)),
    );
}

export async function saveRatings(student: Actor, ratings: InterestRatings): Promise<void> {
  await db
    .insert(careerPreferences)
    .values({ studentId: student.id, schoolId: student.schoolId, ratings })
    .onConflictDoUpdate({ target: careerPreferences.studentId, set: { ratings } });
}

export async function deleteRatings(student: Actor): Promise<void> {
  await db.delete(careerPreferences).where(eq(careerPreferences.studentId, student.id));
}
