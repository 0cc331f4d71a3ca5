import type { NewPlan, Plan } from "@waymark/contract/plans";
import { eq, sql } from "drizzle-orm";

import { canReviewPlan, supportPlans } from "../../db/schema/plans";
import { type Actor, db } from "../../db/scope";
import { insertVersioned, requireRow } from "../../http/records";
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
        canReview: sql<boolean>`${canReviewPlan(supportPlans)} is true`,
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

/** Returns the plan's id. */
export function createPlan(actor: Actor, { id, studentId, ...content }: NewPlan): Promise<string> {
  const { id: authorId, schoolId, today: startedOn } = actor;
  return insertVersioned(
    supportPlans,
    { ...content, id, studentId, schoolId, authorId, startedOn },
    { set: content, setWhere: eq(supportPlans.studentId, studentId) },
  );
}
