import type { PlanStatus, PlanSummary } from "@waymark/contract/plans";
import { and, asc, desc, eq, type SQL, sql } from "drizzle-orm";

import { classes, enrolments, studentProfiles, users } from "../../db/schema/people";
import { supportPlans } from "../../db/schema/plans";
import { type Actor, db } from "../../db/scope";
import { authorUsers } from "../../db/user-aliases";

const GOALS_PREVIEW_LENGTH = 160;

const isPlanDue = ({ today }: Actor) =>
  sql<boolean>`(${supportPlans.status} = 'active' and ${supportPlans.reviewDate} <= ${today})`;

/** In `condition`, `users` is the plan's student. */
export function selectPlanSummaries(actor: Actor, condition: SQL | undefined) {
  return db
    .select({
      id: supportPlans.id,
      studentId: supportPlans.studentId,
      studentName: users.displayName,
      className: classes.name,
      authorId: supportPlans.authorId,
      authorName: authorUsers.displayName,
      goals: sql<string>`left(${supportPlans.goals}, ${GOALS_PREVIEW_LENGTH})`,
      status: supportPlans.status,
      reviewDate: supportPlans.reviewDate,
      isDue: isPlanDue(actor),
    })
    .from(supportPlans)
    .innerJoin(users, eq(users.id, supportPlans.studentId))
    .innerJoin(authorUsers, eq(authorUsers.id, supportPlans.authorId))
    .innerJoin(studentProfiles, eq(studentProfiles.userId, supportPlans.studentId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .where(and(eq(supportPlans.schoolId, actor.schoolId), condition));
}

/** Active plans with the next review first, or ended plans with the most recent first. */
export function listPlans(actor: Actor, status: PlanStatus): Promise<PlanSummary[]> {
  const order = status === "active" ? asc : desc;
  return selectPlanSummaries(
    actor,
    and(eq(supportPlans.status, status), eq(users.active, true)),
  ).orderBy(order(supportPlans.reviewDate), users.displayName);
}

/** The actor's own plans that are due for review, most overdue first. */
export function listDuePlans(actor: Actor): Promise<PlanSummary[]> {
  return selectPlanSummaries(
    actor,
    and(eq(supportPlans.authorId, actor.id), isPlanDue(actor), eq(users.active, true)),
  ).orderBy(supportPlans.reviewDate, users.displayName);
}

/** Active plans first. */
export function listStudentPlans(actor: Actor, studentId: string): Promise<PlanSummary[]> {
  return selectPlanSummaries(actor, eq(supportPlans.studentId, studentId)).orderBy(
    supportPlans.status,
    supportPlans.reviewDate,
  );
}

/** The earliest review date of each student in the class who has an active plan, by student id. */
export async function getNextReviewDates(classId: string): Promise<Map<string, string>> {
  const rows = await db
    .selectDistinctOn([supportPlans.studentId], {
      studentId: supportPlans.studentId,
      reviewDate: supportPlans.reviewDate,
    })
    .from(supportPlans)
    .innerJoin(enrolments, eq(enrolments.userId, supportPlans.studentId))
    .where(and(eq(enrolments.classId, classId), eq(supportPlans.status, "active")))
    .orderBy(supportPlans.studentId, supportPlans.reviewDate);
  return new Map(rows.map((row) => [row.studentId, row.reviewDate]));
}
