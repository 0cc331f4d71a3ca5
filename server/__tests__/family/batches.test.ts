import { users } from "../../src/db/schema/people";
import { insertAnswer } from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const TASK = { title: "Choose your electives", detail: "" };
const ALERT = { kind: "recommendation", text: "Exams start on Monday." };
const SURVEY = { openFrom: "2027-01-07", openTo: "2027-01-14" };

const sendToClass = (resource, body, classKey = "class10B") =>
  server
    .createClientAs("counsellor")
    .post(`/classes/${server.ids[classKey]}/${resource}`)
    .send(body);

async function sendAndGetRecordId(resource, body) {
  const { students } = (await sendToClass(resource, body)).body;
  return students.find((student) => student.id === server.ids.student).recordId;
}

const listBatches = async () =>
  (await server.createClientAs("counsellor").get(`/classes/${server.ids.class10B}/batches`)).body
    .items;

test("a task batch counts the students who are done", async () => {
  const taskId = await sendAndGetRecordId("tasks", TASK);

  await server.createClientAs("student").patch(`/tasks/${taskId}`).send({ status: "done" });

  expect(await listBatches()).toMatchObject([
    { title: TASK.title, recordCount: 2, completedCount: 1 },
  ]);
});

test("an alert batch counts the families that have acknowledged", async () => {
  const alertId = await sendAndGetRecordId("alerts", ALERT);

  await server.createClientAs("parent").post(`/alerts/${alertId}/acknowledge`);

  expect(await listBatches()).toMatchObject([
    { title: ALERT.text, recordCount: 1, completedCount: 1 },
  ]);
});

test("a survey batch counts a family once when both parents answer", async () => {
  const id = await sendAndGetRecordId("surveys", SURVEY);
  const survey = { id, ...server.getStudentColumns("student") };

  await insertAnswer(server, survey, "parent");
  await insertAnswer(server, survey, "secondParent");

  expect(await listBatches()).toMatchObject([{ recordCount: 2, completedCount: 1 }]);
});

test("an alert batch names the student who has no linked parent", async () => {
  const { body } = await sendToClass("alerts", ALERT);

  expect(body.students.filter((student) => !student.recordId)).toMatchObject([
    { displayName: "Umut Kara" },
  ]);
});

test("a class whose students have all left is refused", async () => {
  await server.updateRow(users, server.ids.sibling, { active: false });

  const { body } = await sendToClass("tasks", TASK, "class8A").expect(422);

  expect(body.code).toBe("class_empty");
});

test("a batch id cannot be reused for another class", async () => {
  const { body } = await sendToClass("tasks", TASK);

  await sendToClass("tasks", { ...TASK, id: body.id }, "class11C").expect(403);
});
