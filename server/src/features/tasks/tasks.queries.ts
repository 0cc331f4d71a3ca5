import type { TaskStatus } from "@waymark/contract/tasks";
import { and, desc, eq, sql } from "drizzle-orm";

import { tasks } from "../../db/schema/tasks";
import { db } from "../../db/scope";
import { authorUsers, studentUsers } from "../../db/user-aliases";
import { buildPage, buildPageClauses, buildSinglePage } from "../../http/pagination";
import { requireRow } from "../../http/records";
import {
  buildSentRecordColumns,
  LATEST_RECORD_COUNT,
  maskCaseId,
} from "../family/sent-records.queries";

const selectTasks = () =>
  db
    .select({
      ...buildSentRecordColumns(tasks, tasks.authorId),
      caseId: maskCaseId(tasks),
      authorId: tasks.authorId,
      authorName: authorUsers.displayName,
      kind: tasks.kind,
      title: tasks.title,
      detail: tasks.detail,
      dueDate: tasks.dueDate,
      status: tasks.status,
      studentNote: tasks.studentNote,
      doneAt: tasks.doneAt,
    })
    .from(tasks)
    .innerJoin(studentUsers, eq(studentUsers.id, tasks.studentId))
    .innerJoin(authorUsers, eq(authorUsers.id, tasks.authorId));

const taskQuery = selectTasks()
  .where(eq(tasks.id, sql.placeholder("taskId")))
  .prepare("task");

const openTaskListQuery = selectTasks()
  .where(and(eq(tasks.studentId, sql.placeholder("studentId")), eq(tasks.status, "open")))
  .orderBy(tasks.dueDate, desc(tasks.createdAt))
  .prepare("open_task_list");

const latestTaskListQuery = selectTasks()
  .where(eq(tasks.studentId, sql.placeholder("studentId")))
  .orderBy(desc(tasks.createdAt))
  .limit(LATEST_RECORD_COUNT)
  .prepare("latest_task_list");

const caseTaskListQuery = selectTasks()
  .where(eq(tasks.caseId, sql.placeholder("caseId")))
  .orderBy(desc(tasks.createdAt))
  .prepare("case_task_list");

export async function getTask(taskId: string) {
  return requireRow(await taskQuery.execute({ taskId }));
}

export function listLatestTasks(studentId: string) {
  return latestTaskListQuery.execute({ studentId });
}

/** Newest first. */
export function listCaseTasks(caseId: string) {
  return caseTaskListQuery.execute({ caseId });
}

export async function listTasks(
  studentId: string,
  { status, cursor }: { status?: TaskStatus; cursor?: string },
) {
  if (status === "open") return buildSinglePage(await openTaskListQuery.execute({ studentId }));

  const page = buildPageClauses({ sortColumn: tasks.createdAt, idColumn: tasks.id, cursor });
  const rows = await selectTasks()
    .where(
      and(eq(tasks.studentId, studentId), status && eq(tasks.status, status), page.afterCursor),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (task) => task.createdAt);
}
