import { randomUUID } from "node:crypto";

import { taskEndpoints } from "@waymark/contract/tasks";

import { tasks } from "../../db/schema/tasks";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getBatch } from "../family/batches.queries";
import { createBatch } from "../family/batches.service";
import { insertSentRecords } from "../family/sent-records.service";
import { requireStudent } from "../students/students.queries";
import { getTask, listTasks } from "./tasks.queries";
import { updateTask } from "./tasks.service";

export const taskRoutes = [
  defineRoute(taskEndpoints.listTasks, async ({ params, query }) => {
    await requireStudent(params.id);
    return listTasks(params.id, query);
  }),

  defineRoute(taskEndpoints.getTask, ({ params }) => getTask(params.id)),

  defineRoute(taskEndpoints.createTask, async ({ actor, body, now }) => {
    const { id = randomUUID(), studentId, caseId, ...content } = body;
    await insertSentRecords(tasks, actor, [{ id, studentId, caseId }], content, now).catch(
      rethrowCaseViolation,
    );
    return getTask(id);
  }),

  defineRoute(taskEndpoints.createClassTasks, async ({ actor, params, body, now }) => {
    const { id, ...content } = body;
    const batch = await createBatch(actor, { id, classId: params.id, kind: "task" }, now);
    await insertSentRecords(tasks, actor, batch.targets, content, now);
    return getBatch(batch.id);
  }),

  defineRoute(taskEndpoints.updateTask, async ({ params, body, now }) => {
    await updateTask(params.id, body, now).catch(rethrowCaseViolation);
    return getTask(params.id);
  }),

  defineRoute(taskEndpoints.deleteTask, ({ params }) =>
    deleteRecord(tasks, params.id).catch(rethrowCaseViolation),
  ),
];
