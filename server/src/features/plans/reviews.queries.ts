import type { NewReview, PlanReview } from "@waymark/contract/plans";
import { and, desc, eq, sql } from "drizzle-orm";

import { planReviews, supportPlans } from "../../db/schema/plans";
import { type Actor, db } from "../../db/scope";
import { HttpError, STALE_EDIT } from "../../http/errors";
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

/**
 * Moves the plan to `nextReviewDate`, which also restarts an ended plan, or ends it on null.
 * The actor becomes the plan's author.
 */
export async function recordReview(
  actor: Actor,
  planId: string,
  { id, ...content }: NewReview,
): Promise<PlanReview> {
  const planColumns = requireRow(
    await db
      .update(supportPlans)
      .set({
        authorId: actor.id,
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
  const { planVersion, ...review } = requireRow(
    await db
      .insert(planReviews)
      .values({ ...content, ...planColumns, id, planId, reviewedOn: actor.today })
      .onConflictDoUpdate({
        target: planReviews.id,
        set: { ...content, planVersion: sql`${planReviews.planVersion} + 1` },
        setWhere: eq(planReviews.planId, planId),
      })
      .returning({ ...reviewColumns, planVersion: planReviews.planVersion }),
  );
  // A repeated review increments both versions, so they differ only if the plan changed in between.
  if (planVersion !== planColumns.planVersion) throw new HttpError(STALE_EDIT);
  return review;
}
