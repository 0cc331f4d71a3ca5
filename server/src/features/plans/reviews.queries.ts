import type { NewReview, PlanReview } from "@waymark/contract/plans";
import { and, desc, eq, sql } from "drizzle-orm";

import { planReviews, supportPlans } from "../../db/schema/plans";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

const reviewColumns = {
  id: planReviews.id,
  reviewedOn: planReviews.reviewedOn,
  outcome: planReviews.outcome,
  note: planReviews.note,
  nextReviewDate: planReviews.nextReviewDate,
};

/** Newest first. */
export function listReviews(studentId: string, planId: string): Promise<PlanReview[]> {
  return db
    .select(reviewColumns)
    .from(planReviews)
    .where(and(eq(planReviews.studentId, studentId), eq(planReviews.planId, planId)))
    .orderBy(desc(planReviews.planVersion));
}

/** Moves the plan to `nextReviewDate`, which also restarts an ended plan, or ends it on null. */
export async function recordReview(
  actor: Actor,
  planId: string,
  { id, ...content }: NewReview,
): Promise<PlanReview> {
  const planColumns = requireRow(
    await db
      .update(supportPlans)
      .set({
        status: content.nextReviewDate ? "active" : "ended",
        reviewDate: content.nextReviewDate ?? actor.today,
        version: sql`${supportPlans.version} + 1`,
      })
      .where(eq(supportPlans.id, planId))
      .returning({
        studentId: supportPlans.studentId,
        schoolId: supportPlans.schoolId,
        planVersion: supportPlans.version,
      }),
  );
  return requireRow(
    await db
      .insert(planReviews)
      .values({ ...content, ...planColumns, id, planId, reviewedOn: actor.today })
      .onConflictDoUpdate({
        target: planReviews.id,
        set: content,
        setWhere: eq(planReviews.planId, planId),
      })
      .returning(reviewColumns),
  );
}
