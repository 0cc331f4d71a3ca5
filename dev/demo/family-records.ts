import { and, eq, ne } from "drizzle-orm";

import { cases } from "../../server/src/db/schema/cases";
import { seedAlerts } from "./alerts";
import type { DemoContext } from "./context";
import { seedSurveys } from "./surveys";
import { seedTasks } from "./tasks";

export async function seedFamilyRecords(context: DemoContext): Promise<void> {
  const [activeCase] = await context.ownerDb
    .select({ id: cases.id })
    .from(cases)
    .where(and(eq(cases.studentId, context.getId("student")), ne(cases.status, "closed")));
  if (!activeCase) throw new Error("seedFamilyRecords requires the active case of `student`");
  await seedTasks(context, activeCase.id);
  await seedAlerts(context, activeCase.id);
  await seedSurveys(context);
}
