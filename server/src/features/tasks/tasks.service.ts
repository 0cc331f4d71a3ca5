import type { TaskChanges, TaskStatus } from "@waymark/contract/tasks";
import { sql } from "drizzle-orm";

import { tasks } from "../../db/schema/tasks";
import { updateSentRecord } from "../family/sent-records.service";

/** Editing the note of a task that is already done keeps its `doneAt`. */
function buildDoneAt(status: TaskStatus, now: Date) {
  return status === "done" ? sql`coalesce(${tasks.doneAt}, ${now.toISOString()})` : null;
}

/** The database refuses a column that is not the actor's to change. */
export function updateTask(taskId: string, changes: TaskChanges, now: Date): Promise<void> {
  const doneAt = changes.status && buildDoneAt(changes.status, now);
  return updateSentRecord(tasks, taskId, { ...changes, doneAt });
}
