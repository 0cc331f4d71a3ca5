import type { ClassLayout } from "@waymark/contract/seating";
import { type Layout, pruneLayout } from "@waymark/contract/seating-layout";
import { type SeatingRule, seatingRuleSchema } from "@waymark/contract/seating-rules";
import { and, eq } from "drizzle-orm";

import { classes, users } from "../../db/schema/people";
import { seatingPlans, seatingRules, seatingSeats } from "../../db/schema/seating";
import { type Actor, db } from "../../db/scope";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { insertVersioned, requireRow, updateVersioned } from "../../http/records";
import { listEnrolledStudents } from "../enrolments/enrolments.queries";
import { requireRoster } from "./roster";

interface PlanKey {
  planId: string;
  schoolId: string;
}

const selectSummaries = () =>
  db
    .select({
      id: seatingPlans.id,
      classId: seatingPlans.classId,
      className: classes.name,
      authorId: seatingPlans.authorId,
      authorName: users.displayName,
      rows: seatingPlans.rows,
      cols: seatingPlans.cols,
      version: seatingPlans.version,
      updatedAt: seatingPlans.updatedAt,
    })
    .from(seatingPlans)
    .innerJoin(classes, eq(classes.id, seatingPlans.classId))
    .innerJoin(users, eq(users.id, seatingPlans.authorId));

async function requireSummary(planId: string) {
  return requireRow(await selectSummaries().where(eq(seatingPlans.id, planId)));
}

function parseRuleRow({
  studentId,
  secondStudentId,
  ...columns
}: typeof seatingRules.$inferSelect): SeatingRule {
  const studentIds = [studentId, secondStudentId].filter((id) => id !== null);
  // Parsing drops the columns that the rule's kind does not use.
  return seatingRuleSchema.parse({ ...columns, studentIds });
}

export function toLayoutRows(planKey: PlanKey, { seats, rules }: Layout) {
  return {
    seatRows: seats.map((seat) => ({ ...planKey, ...seat })),
    ruleRows: rules.map(({ studentIds: [studentId, secondStudentId], ...rule }, position) => ({
      ...planKey,
      ...rule,
      position,
      studentId,
      secondStudentId,
    })),
  };
}

async function replaceLayoutRows(planKey: PlanKey, layout: Layout): Promise<void> {
  const { seatRows, ruleRows } = toLayoutRows(planKey, layout);
  await Promise.all([
    db.delete(seatingSeats).where(eq(seatingSeats.planId, planKey.planId)),
    db.delete(seatingRules).where(eq(seatingRules.planId, planKey.planId)),
  ]);
  if (seatRows.length > 0) await db.insert(seatingSeats).values(seatRows);
  if (ruleRows.length > 0) await db.insert(seatingRules).values(ruleRows);
}

export async function listSeatingPlans(actor: Actor, cursor: string | undefined) {
  const page = buildPageClauses({
    sortColumn: seatingPlans.updatedAt,
    idColumn: seatingPlans.id,
    cursor,
  });
  const summaries = await selectSummaries()
    .where(and(eq(seatingPlans.schoolId, actor.schoolId), page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(summaries, (summary) => summary.updatedAt);
}

export async function getSeatingPlan(planId: string) {
  const summary = await requireSummary(planId);
  const [students, seats, ruleRows] = await Promise.all([
    listEnrolledStudents(summary.classId),
    db
      .select({ row: seatingSeats.row, col: seatingSeats.col, studentId: seatingSeats.studentId })
      .from(seatingSeats)
      .where(eq(seatingSeats.planId, planId))
      .orderBy(seatingSeats.row, seatingSeats.col),
    db
      .select()
      .from(seatingRules)
      .where(eq(seatingRules.planId, planId))
      .orderBy(seatingRules.position),
  ]);
  const layout = pruneLayout({ ...summary, seats, rules: ruleRows.map(parseRuleRow) }, students);
  return { ...summary, ...layout, students };
}

export async function createSeatingPlan(
  actor: Actor,
  { id, ...layout }: ClassLayout & { id?: string },
  now: Date,
) {
  await requireRoster(layout);
  const { classId, rows, cols } = layout;
  const content = { rows, cols, updatedAt: now };
  const planId = await insertVersioned(
    seatingPlans,
    { ...content, id, classId, schoolId: actor.schoolId, authorId: actor.id },
    { set: content, setWhere: eq(seatingPlans.classId, classId) },
  );
  await replaceLayoutRows({ planId, schoolId: actor.schoolId }, layout);
  return getSeatingPlan(planId);
}

export async function updateSeatingPlan(
  actor: Actor,
  planId: string,
  { version, ...layout }: Layout & { version?: number },
  now: Date,
) {
  const { rows, cols } = layout;
  await updateVersioned(seatingPlans, planId, { rows, cols, version, updatedAt: now });
  const { classId } = await requireSummary(planId);
  await requireRoster({ ...layout, classId });
  await replaceLayoutRows({ planId, schoolId: actor.schoolId }, layout);
  return getSeatingPlan(planId);
}
