import type { TaskChanges, TaskContent, TaskStatus } from "@waymark/contract/tasks";
import { sql } from "drizzle-orm";

import { tasks } from "../../db/schema/tasks";
import { type Actor, db } from "../../db/scope";
import { buildResendClause, type SendTarget, updateSentRecord } from "../family/sent-records";

export async function sendTasks(
  actor: Actor,
  targets: SendTarget[],
  content: TaskContent,
  createdAt: Date,
): Promise<void> {
  const values = { ...content, createdAt, schoolId: actor.schoolId, authorId: actor.id };
  await db
    .insert(tasks)
    .values(targets.map((target) => ({ ...values, ...target })))
    .onConflictDoUpdate(buildResendClause(tasks, targets, content));
}

/** Editing the note of a task that is already done keeps its `doneAt`. */
function buildDoneAt(status: TaskStatus, now: Date) {
  return status === "done" ? sql`coalesce(${tasks.doneAt}, ${now.toISOString()})` : null;
}

/** The database refuses a column that is not the actor's to change. */
export function updateTask(taskId: string, changes: TaskChanges, now: Date): Promise<void> {
  const doneAt = changes.status && buildDoneAt(changes.status, now);
  return updateSentRecord(tasks, taskId, { ...changes, doneAt });
}
