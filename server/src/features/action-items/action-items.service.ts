import type { ActionItemEdit, NewActionItem } from "@waymark/contract/action-items";
import { eq, sql } from "drizzle-orm";

import { actionItems } from "../../db/schema/cases";
import { type Actor, db } from "../../db/scope";
import { defineError } from "../../http/errors";
import { deleteRecord, insertVersioned, requireRow, updateVersioned } from "../../http/records";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getCaseColumns } from "../cases/cases.queries";

/** Does not mention the closed case, because the assignee may be a teacher. */
const ITEM_LOCKED = defineError(422, "action_item_locked", {
  en: "This action item can no longer be changed.",
  tr: "Bu eylem maddesi artık değiştirilemez.",
});

/** Returns the item's id. */
export async function createActionItem(
  actor: Actor,
  caseId: string,
  { id, ...fields }: NewActionItem,
  now: Date,
): Promise<string> {
  const caseColumns = await getCaseColumns(caseId);
  return insertVersioned(
    actionItems,
    { ...fields, ...caseColumns, id, authorId: actor.id, createdAt: now },
    { set: fields, setWhere: eq(actionItems.caseId, caseId) },
  ).catch(rethrowCaseViolation);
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
