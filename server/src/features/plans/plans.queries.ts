import type { NewPlan, Plan } from "@waymark/contract/plans";
import { eq } from "drizzle-orm";

import { supportPlans } from "../../db/schema/plans";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";
import { listRiskHistory } from "../students/risk.queries";
import { selectPlanSummaries } from "./plan-lists.queries";
import { findPlanProgress } from "./plan-progress";
import { listReviews } from "./reviews.queries";

export async function getPlan(actor: Actor, planId: string): Promise<Plan> {
  const isRequestedPlan = eq(supportPlans.id, planId);
  const summary = requireRow(await selectPlanSummaries(actor, isRequestedPlan));
  const [details, history, reviews] = await Promise.all([
    db
      .select({
        goals: supportPlans.goals,
        interventions: supportPlans.interventions,
        startedOn: supportPlans.startedOn,
        version: supportPlans.version,
      })
      .from(supportPlans)
      .where(isRequestedPlan)
      .then(requireRow),
    listRiskHistory(summary.studentId),
    listReviews(summary.studentId, planId),
  ]);
  const progress = findPlanProgress(history, details.startedOn);
  return { ...summary, ...details, progress, reviews };
}

/** Returns the plan's id. A repeated `id` overwrites the content of the plan that it created. */
export async function insertPlan(
  actor: Actor,
  { id, studentId, ...content }: NewPlan,
): Promise<string> {
  const rows = await db
    .insert(supportPlans)
    .values({
      ...content,
      id,
      studentId,
      schoolId: actor.schoolId,
      authorId: actor.id,
      startedOn: actor.today,
    })
    .onConflictDoUpdate({
      target: supportPlans.id,
      set: content,
      setWhere: eq(supportPlans.studentId, studentId),
    })
    .returning({ id: supportPlans.id });
  return requireRow(rows).id;
}
