import { eq, sql } from "drizzle-orm";

import { enrolments } from "../../src/db/schema/people";
import { db } from "../../src/db/scope";
import { closeCase, insertActionItem, insertCase } from "../support/case-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();
let counsellor, teacher, studentCase, itemPath;

beforeEach(async () => {
  counsellor = server.createClientAs("counsellor");
  teacher = server.createClientAs("teacher");
  studentCase = await insertCase(server);
  const item = await insertActionItem(server, studentCase, { assigneeId: server.ids.teacher });
  itemPath = `/action-items/${item.id}`;
});

const listTeacherItems = async () => (await teacher.get("/action-items").expect(200)).body.items;

test("the case offers the school's counsellors and the student's teachers", async () => {
  const { body } = await counsellor.get(`/cases/${studentCase.id}`);

  expect(body.assignees.map((assignee) => assignee.displayName)).toEqual([
    "Elif Şahin",
    "Tom Becker",
    "Ayşe Çelik",
    "Daniel Reyes",
  ]);
});

test.each([
  ["otherTeacher", 422],
  ["parent", 422],
  ["student", 422],
  ["otherSchoolCounsellor", 403],
])("assigning to %s answers %i", async (castKey, expectedStatus) => {
  const fields = { text: "Call home", assigneeId: server.ids[castKey] };

  await counsellor
    .post(`/cases/${studentCase.id}/action-items`)
    .send(fields)
    .expect(expectedStatus);
  await counsellor.patch(itemPath).send(fields).expect(expectedStatus);
});

test("a teacher lists only their own items, without the case's id", async () => {
  await insertActionItem(server, studentCase, { assigneeId: server.ids.secondTeacher });

  expect(await listTeacherItems()).toMatchObject([{ studentName: "Defne Aydın", caseId: null }]);
});

test("a teacher ticks their item", async () => {
  const { body } = await teacher.patch(itemPath).send({ done: true }).expect(200);

  expect(body).toMatchObject({ done: true, doneAt: START_TIME, caseId: null });
});

test("a teacher undoes a tick", async () => {
  await teacher.patch(itemPath).send({ done: true });

  const { body } = await teacher.patch(itemPath).send({ done: false }).expect(200);

  expect(body).toMatchObject({ done: false, doneAt: null });
});

test("a done item stays in the list for a week", async () => {
  await teacher.patch(itemPath).send({ done: true });
  expect(await listTeacherItems()).toHaveLength(1);

  server.clock.advanceTime({ days: 8 });

  expect(await listTeacherItems()).toEqual([]);
});

test("a tick does not make the author's edit stale", async () => {
  await teacher.patch(itemPath).send({ done: true });

  const { body } = await counsellor
    .patch(itemPath)
    .send({ text: "Write home", version: 1 })
    .expect(200);

  expect(body).toMatchObject({ text: "Write home", done: true });
});

test.each(["text = 'Changed'", "due_date = '2030-01-01'", "author_id = assignee_id"])(
  "plain SQL as the teacher cannot set %s",
  async (assignment) => {
    const attempt = server.runAs("teacher", () =>
      db.execute(sql.raw(`update action_items set ${assignment}`)),
    );

    await expect(attempt).rejects.toMatchObject({ cause: { code: "42501" } });
  },
);

test("unticking after closing is refused without mentioning the case", async () => {
  await teacher.patch(itemPath).send({ done: true });
  await closeCase(server, studentCase);

  const response = await teacher.patch(itemPath).send({ done: false }).expect(422);

  expect(response.text).not.toMatch(/case/i);
});

test("a teacher who leaves the class loses the item", async () => {
  await server.ownerDb.delete(enrolments).where(eq(enrolments.userId, server.ids.teacher));

  expect(await listTeacherItems()).toEqual([]);
  await teacher.patch(itemPath).send({ done: true }).expect(403);
});

test("a counsellor who becomes a teacher can only tick the item that they wrote", async () => {
  const teacherId = server.ids.teacher;
  const { id } = await insertActionItem(server, studentCase, {
    authorId: teacherId,
    assigneeId: teacherId,
  });

  await teacher.patch(`/action-items/${id}`).send({ text: "Changed" }).expect(403);
});
