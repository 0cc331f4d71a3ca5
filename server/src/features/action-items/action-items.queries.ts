import { subDays } from "date-fns/subDays";
import { and, desc, eq, gte, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { actionItems, cases } from "../../db/schema/cases";
import { users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

const RECENT_DAY_COUNT = 7;

const assignees = alias(users, "assignees");

/** Soonest due first. Items without a due date come last. */
const selectActionItems = () =>
  db
    .select({
      id: actionItems.id,
      // Read through `cases`, so that its policy hides the id from a teacher.
      caseId: cases.id,
      studentId: actionItems.studentId,
      studentName: users.displayName,
      text: actionItems.text,
      assigneeId: actionItems.assigneeId,
      assigneeName: assignees.displayName,
      dueDate: actionItems.dueDate,
      done: actionItems.done,
      doneAt: actionItems.doneAt,
      createdAt: actionItems.createdAt,
      authorId: actionItems.authorId,
      version: actionItems.version,
    })
    .from(actionItems)
    .innerJoin(users, eq(users.id, actionItems.studentId))
    .innerJoin(assignees, eq(assignees.id, actionItems.assigneeId))
    .leftJoin(cases, eq(cases.id, actionItems.caseId))
    .orderBy(actionItems.dueDate, actionItems.createdAt, actionItems.id);

const openItemsQuery = selectActionItems()
  .where(and(eq(actionItems.assigneeId, sql.placeholder("assigneeId")), not(actionItems.done)))
  .prepare("open_action_items");

const caseItemsQuery = selectActionItems()
  .where(eq(actionItems.caseId, sql.placeholder("caseId")))
  .prepare("case_action_items");

export function listOpenActionItems(actor: Actor) {
  return openItemsQuery.execute({ assigneeId: actor.id });
}

/** Listed so that a mistaken tick can be undone. */
export function listRecentlyDoneActionItems(actor: Actor, now: Date) {
  return selectActionItems().where(
    and(
      eq(actionItems.assigneeId, actor.id),
      gte(actionItems.doneAt, subDays(now, RECENT_DAY_COUNT)),
    ),
  );
}

export function listCaseActionItems(caseId: string) {
  return caseItemsQuery.execute({ caseId });
}

export async function getActionItem(itemId: string) {
  return requireRow(await selectActionItems().where(eq(actionItems.id, itemId)));
}

/** The school's counsellors, then the student's teachers. */
export function listAssignees(studentId: string) {
  return db
    .select({ id: users.id, displayName: users.displayName, role: users.role })
    .from(users)
    .where(sql`${users.id} in (select assignable_staff_ids(${studentId}))`)
    .orderBy(desc(users.role), users.displayName);
}
