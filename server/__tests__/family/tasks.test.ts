import { sql } from "drizzle-orm";

import { db } from "../../src/db/scope";
import { insertTask } from "../support/family-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();

const patchTask = (castKey, task, body) =>
  server.createClientAs(castKey).patch(`/tasks/${task.id}`).send(body);

test("the counsellor sees the status, note and time of a finished task", async () => {
  const task = await insertTask(server);

  await patchTask("student", task, { status: "done", studentNote: "Five nights." }).expect(200);

  const { body } = await server.createClientAs("counsellor").get(`/tasks/${task.id}`);
  expect(body).toMatchObject({ status: "done", studentNote: "Five nights.", doneAt: START_TIME });
});

test("undoing a task clears doneAt and keeps the note", async () => {
  const task = await insertTask(server, {
    status: "done",
    studentNote: "Kept",
    doneAt: new Date(),
  });

  const { body } = await patchTask("student", task, { status: "open" });

  expect(body).toMatchObject({ status: "open", studentNote: "Kept", doneAt: null });
});

test("editing the note of a done task keeps doneAt", async () => {
  const task = await insertTask(server, { status: "done", doneAt: new Date(START_TIME) });
  server.clock.advanceTime({ days: 1 });

  const { body } = await patchTask("student", task, { status: "done", studentNote: "Later" });

  expect(body.doneAt).toBe(START_TIME);
});

test("open tasks are listed by due date, with undated ones last", async () => {
  await insertTask(server, { title: "Undated" });
  await insertTask(server, { title: "Later", dueDate: "2027-02-01" });
  await insertTask(server, { title: "Sooner", dueDate: "2027-01-10" });
  await insertTask(server, { title: "Finished", status: "done" });

  const { body } = await server
    .createClientAs("student")
    .get(`/students/${server.ids.student}/tasks?status=open`);

  expect(body.items.map((task) => task.title)).toEqual(["Sooner", "Later", "Undated"]);
});

test.each([
  ["student", { title: "Easier" }],
  ["counsellor", { studentNote: "Not written by the student" }],
  ["counsellor", { status: "done" }],
])("the %s gets 403 for changing %j", async (castKey, changes) => {
  const task = await insertTask(server);

  await patchTask(castKey, task, changes).expect(403);
});

test.each([
  "title = 'Easier'",
  "detail = 'Nothing'",
  "due_date = '2030-01-01'",
  "kind = 'recommendation'",
  "author_id = student_id",
])("plain SQL as the student cannot set %s", async (assignment) => {
  await insertTask(server);

  const attempt = server.runAs("student", () =>
    db.execute(sql.raw(`update tasks set ${assignment}`)),
  );

  await expect(attempt).rejects.toMatchObject({ cause: { code: "42501" } });
});
