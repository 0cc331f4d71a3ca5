import type { ActionItemEdit, NewActionItem } from "@waymark/contract/action-items";
import { subDays } from "date-fns/subDays";
import { and, desc, eq, gte, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { actionItems, cases } from "../../db/schema/cases";
import { users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { defineError } from "../../http/errors";
import { deleteRecord, requireRow, updateVersioned } from "../../http/records";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getCaseColumns } from "../cases/cases.queries";

const RECENT_DAY_COUNT = 7;

/** Does not mention the closed case, because the assignee may be a teacher. */
const ITEM_LOCKED = defineError(422, "action_item_locked", {
  en: "This action item can no longer be changed.",
  tr: "Bu eylem maddesi artık değiştirilemez.",
});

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

/** Returns the item's id. */
export async function createActionItem(
  actor: Actor,
  caseId: string,
  { id, ...fields }: NewActionItem,
  now: Date,
): Promise<string> {
  const caseColumns = await getCaseColumns(caseId);
  const rows = await db
    .insert(actionItems)
    .values({ ...fields, ...caseColumns, id, authorId: actor.id, createdAt: now })
    .onConflictDoUpdate({
      target: actionItems.id,
      set: fields,
      setWhere: eq(actionItems.caseId, caseId),
    })
    .returning({ id: actionItems.id })
    .catch(rethrowCaseViolation);
  return requireRow(rows).id;
}

/** Leaves `version` alone, so that a tick does not make the author's pending edit stale. */
async function setDone(itemId: string, done: boolean, now: Date): Promise<void> {
  const doneAt = done ? sql`coalesce(${actionItems.doneAt}, ${now})` : null;
  requireRow(
    await db
      .update(actionItems)
      .set({ done, doneAt })
      .where(eq(actionItems.id, itemId))
      .returning({ id: actionItems.id })
      .catch((error: unknown) => rethrowCaseViolation(error, { case_not_closed: ITEM_LOCKED })),
  );
}

export async function updateActionItem(
  itemId: string,
  { done, version, ...fields }: ActionItemEdit,
  now: Date,
): Promise<void> {
  if (Object.keys(fields).length > 0) {
    await updateVersioned(actionItems, itemId, { ...fields, version }).catch(rethrowCaseViolation);
  }
  if (done !== undefined) await setDone(itemId, done, now);
}

export function deleteActionItem(itemId: string): Promise<void> {
  return deleteRecord(actionItems, itemId).catch(rethrowCaseViolation);
}
