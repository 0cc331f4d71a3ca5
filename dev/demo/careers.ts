import path from "node:path";

import type { OwnerDb } from "../../server/src/db/connect";
import { careerPreferences, savedCareers } from "../../server/src/db/schema/careers";
import { importCatalogue } from "../../server/src/intake/occupations/catalogue-store";
import type { DemoContext } from "./context";

export const DEMO_CATALOGUE_PATH = path.join(__dirname, "occupations.csv");

const SAVED_CODES = {
  student: ["landscape-architect", "animator"],
  classmate: ["mechanic"],
  otherStudent: ["art-teacher", "illustrator", "psychologist"],
};

/** Replaces the demo catalogue with the release at `inputPath`. */
export async function loadOccupations(ownerDb: OwnerDb, inputPath: string): Promise<void> {
  const { name, occupationCount } = await importCatalogue(ownerDb, inputPath);
  console.log(`Careers use ${name} (${occupationCount} occupations).`);
}

export async function seedCareers({ ownerDb, getId }: DemoContext): Promise<void> {
  const schoolId = getId("riverside");
  await importCatalogue(ownerDb, DEMO_CATALOGUE_PATH);
  await ownerDb
    .insert(savedCareers)
    .values(
      Object.entries(SAVED_CODES).flatMap(([castKey, codes]) =>
        codes.map((occupationCode) => ({ studentId: getId(castKey), schoolId, occupationCode })),
      ),
    );
  await ownerDb.insert(careerPreferences).values({
    studentId: getId("classmate"),
    schoolId,
    ratings: {
      realistic: 5,
      investigative: 3,
      artistic: 2,
      social: 2,
      enterprising: 3,
      conventional: 2,
    },
  });
}
