import type { Dependencies } from "../../server/src/dependencies";
import { runImport } from "../../server/src/intake/run-import";
import { createRecordTables } from "../../server/src/intake/source";
import { seedCareers } from "./careers";
import { seedCases } from "./cases";
import { createCalendar, createDemoContext } from "./context";
import { seedFamilyRecords } from "./family-records";
import { seedPlans } from "./plans";
import { createRandom } from "./random";
import { seedRequests } from "./requests";
import { generateResults } from "./results";
import { generateRoster } from "./roster";
import { seedSeating } from "./seating";

const STUDENT_WITHOUT_RESULTS = "sibling";

export async function loadDemo(dependencies: Dependencies): Promise<void> {
  const { getDate } = createCalendar(dependencies.clock.getTime());
  const random = createRandom(1);
  const roster = generateRoster(parseInt(getDate(0)), random);
  const testedStudentIds = roster.people
    .filter((person) => person.role === "student" && person.person_id !== STUDENT_WITHOUT_RESULTS)
    .map((person) => person.person_id);

  const tables = createRecordTables({
    ...roster,
    ...generateResults(testedStudentIds, getDate, random),
  });
  // Only the cast signs in, so the codes issued to everyone else are discarded.
  await runImport(dependencies, tables, { saveIssuedCodes: () => undefined });

  const context = await createDemoContext(dependencies);
  for (const seedRecords of [
    seedCases,
    seedFamilyRecords,
    seedPlans,
    seedSeating,
    seedRequests,
    seedCareers,
  ]) {
    await seedRecords(context);
  }
}
