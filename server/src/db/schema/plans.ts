import { type Intervention, PLAN_STATUSES, REVIEW_OUTCOMES } from "@waymark/contract/plans";
import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { defineIdColumn, defineStudentColumns, defineVersionColumn } from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  allowUpdate,
  isActingUser,
  isCounsellorOf,
  isTeacherOf,
  matchAll,
  matchAny,
} from "../policies";
import { referenceStudent, referenceUser } from "./people";

export const planStatusEnum = pgEnum("plan_status", PLAN_STATUSES);
export const reviewOutcomeEnum = pgEnum("review_outcome", REVIEW_OUTCOMES);

const isStaffOfStudent = (row: { schoolId: AnyPgColumn; studentId: AnyPgColumn }) =>
  matchAny(isCounsellorOf(row.schoolId), isTeacherOf(row.studentId));

type PlanColumns = Record<"schoolId" | "studentId" | "authorId", AnyPgColumn>;

/** An author who no longer teaches the student loses the plan with the student. */
const isCurrentAuthor = (plan: PlanColumns) =>
  matchAll(isActingUser(plan.authorId), isStaffOfStudent(plan));

/** The acting user is the author, or a counsellor once the author has lost access. */
export const canReviewPlan = (plan: PlanColumns) =>
  matchAny(
    isCurrentAuthor(plan),
    matchAll(
      isCounsellorOf(plan.schoolId),
      sql`${plan.authorId} not in (select assignable_staff_ids(${plan.studentId}))`,
    ),
  );

export const supportPlans = pgTable(
  "support_plans",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    authorId: uuid().notNull(),
    goals: text().notNull(),
    interventions: jsonb().$type<Intervention[]>().notNull(),
    status: planStatusEnum().notNull().default("active"),
    startedOn: date().notNull(),
    /** The next review of an active plan, or the last review of an ended one. */
    reviewDate: date().notNull(),
    version: defineVersionColumn(),
  },
  (table) => [
    unique("support_plans_student_id_id_unique").on(table.studentId, table.id),
    index().on(table.schoolId, table.status, table.reviewDate),
    index().on(table.authorId, table.reviewDate),
    referenceStudent(table),
    referenceUser("author_fk", table.authorId, table.schoolId),
    allowSelect(isStaffOfStudent(table)),
    allowInsert(isCurrentAuthor(table)),
    // The updated row must belong to the acting user, so a counsellor's review takes the plan over.
    allowUpdate(canReviewPlan(table), isCurrentAuthor(table)),
    allowDelete(isCurrentAuthor(table)),
  ],
);

export const planReviews = pgTable(
  "plan_reviews",
  {
    id: defineIdColumn(),
    planId: uuid().notNull(),
    ...defineStudentColumns(),
    /** The plan's version after this review. It orders reviews made on the same date. */
    planVersion: integer().notNull(),
    reviewedOn: date().notNull(),
    outcome: reviewOutcomeEnum().notNull(),
    note: text().notNull(),
    /** Null when the review ended the plan. */
    nextReviewDate: date(),
  },
  (table) => {
    const isPlanAuthor = sql`exists (select from ${supportPlans} where ${supportPlans.id} = ${table.planId} and ${isActingUser(supportPlans.authorId)})`;
    return [
      index().on(table.studentId, table.planId),
      referenceStudent(table),
      foreignKey({
        name: "plan_fk",
        columns: [table.studentId, table.planId],
        foreignColumns: [supportPlans.studentId, supportPlans.id],
      }).onDelete("cascade"),
      allowSelect(isStaffOfStudent(table)),
      allowInsert(isPlanAuthor),
      allowUpdate(isPlanAuthor),
    ];
  },
);
