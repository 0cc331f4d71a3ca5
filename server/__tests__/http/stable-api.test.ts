// Other clients rely on these paths, bodies and field names. They are written out here, and not
// derived from the contract, so that a change to the contract cannot change them unnoticed.
import { insertCase } from "../support/case-fixtures";
import { insertAlert } from "../support/family-fixtures";
import { createOwnContext } from "../support/sample-contexts";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });
let studentId, caseId;

beforeAll(async () => {
  await createOwnContext(server);
  await insertAlert(server);
  studentId = server.ids.student;
  caseId = (await insertCase(server)).id;
});

async function callAs(castKey, method, path, body?) {
  const response = await server.createClientAs(castKey)[method](path).send(body);
  expect(`${response.status} ${response.text}`).toMatch(/^20[01] /);
  return response.body;
}

const callAsCounsellor = (method, path, body?) => callAs("counsellor", method, path, body);

function expectFields(record, fieldNames) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(fieldNames.split(" ")));
}

test.each([
  ["/classes", "id name"],
  ["/students", "id displayName"],
  ["/students/:id/risk", "date index band inputs"],
  ["/students/:id/results", "id studentId kind takenAt scores"],
  ["/students/:id/reports", "id studentId title body createdAt authorId status"],
  ["/students/:id/alerts", "id studentId fromId kind text acknowledgedAt"],
  ["/students/:id/careers", "studentId occupationCode title score saved"],
])("GET %s lists records with %s", async (path, fieldNames) => {
  const page = await callAsCounsellor("get", path.replace(":id", studentId));

  expect(page.nextCursor).toBeNull();
  expectFields(page.items[0], fieldNames);
});

test.each([
  [
    "/me",
    "id schoolId role displayName contactChannel locale biometricEnabled deletionStatus createdAt",
  ],
  ["/students/:id", "userId gradeLevel birthYear classId"],
])("GET %s has %s", async (path, fieldNames) => {
  expectFields(await callAs("student", "get", path.replace(":id", studentId)), fieldNames);
});

test("a case has its records", async () => {
  expectFields(
    await callAsCounsellor("get", `/cases/${caseId}`),
    "id studentId ownerId status openedAt meetings actionItems tasks reports",
  );
});

test("a task is sent and finished", async () => {
  const content = { studentId, title: "Sleep diary", detail: "For one week" };
  const progress = { status: "done", studentNote: "Finished" };

  const { id } = await callAsCounsellor("post", "/tasks", content);
  await callAs("student", "patch", `/tasks/${id}`, progress);

  expect((await callAs("student", "get", `/students/${studentId}/tasks`)).items).toMatchObject([
    { id, ...content, ...progress, caseId: null, dueDate: null },
  ]);
});

test("a survey is opened and answered", async () => {
  const survey = { studentId, openFrom: "2027-01-07", openTo: "2027-01-07" };
  const hoursByCategory = { games: 1.1, social: 5.3, video: 9.8, study: 7.8 };
  const answer = { hoursByCategory, bedtimeUse: true };

  const { id } = await callAsCounsellor("post", "/surveys", survey);

  expect(await callAs("parent", "post", `/surveys/${id}/answers`, answer)).toMatchObject({
    ...answer,
    surveyId: id,
    parentId: server.ids.parent,
    submittedAt: START_TIME,
  });
});

test("a meeting is added to a case", async () => {
  const meeting = { at: START_TIME, notes: "Sleeps late." };

  expect(await callAsCounsellor("post", `/cases/${caseId}/meetings`, meeting)).toMatchObject({
    ...meeting,
    caseId,
  });
});

test("an action item is added and ticked", async () => {
  const item = { text: "Call home", assigneeId: server.ids.teacher };

  const { id } = await callAsCounsellor("post", `/cases/${caseId}/action-items`, item);

  expect(await callAsCounsellor("patch", `/action-items/${id}`, { done: true })).toMatchObject({
    ...item,
    caseId,
    done: true,
  });
});

test("a case is opened, reported on and closed", async () => {
  const { id } = await callAsCounsellor("post", "/cases", { studentId: server.ids.classmate });
  const report = await callAsCounsellor("post", `/cases/${id}/reports`, { title: "A", body: "B" });
  await callAsCounsellor("post", `/reports/${report.id}/finalise`);
  await callAsCounsellor("patch", `/cases/${id}`, { status: "monitoring" });

  expect((await callAsCounsellor("post", `/cases/${id}/close`)).status).toBe("closed");
});

test("plan suggestions name the student and their source", async () => {
  expect(await callAs("teacher", "post", "/plans/suggestions", { studentId })).toMatchObject({
    studentId,
    suggestions: expect.arrayContaining([{ text: expect.any(String), source: "ai" }]),
  });
});

test.each(["/seating/suggest", "/seating/arrange"])("POST %s needs no rules", async (path) => {
  const grid = { classId: server.ids.class11C, rows: 1, cols: 1 };

  expect((await callAsCounsellor("post", path, grid)).seats).toEqual([
    { row: 0, col: 0, studentId: server.ids.otherStudent },
  ]);
});

test("an id in upper case names the same record", async () => {
  const alert = { studentId: studentId.toUpperCase(), kind: "recommendation", text: "Read daily." };

  expect((await callAsCounsellor("post", "/alerts", alert)).studentId).toBe(studentId);
});
