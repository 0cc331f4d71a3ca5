import type { PlansSectionData } from "@waymark/contract/profile-sections/plans";

import type { Actor } from "../../../db/scope";
import { listStudentPlans } from "../../plans/plan-lists.queries";

export async function getPlansSection(actor: Actor, studentId: string): Promise<PlansSectionData> {
  return { items: await listStudentPlans(actor, studentId) };
}
