import { insertRequest } from "../requests/request-fixtures";
import { insertSnapshot } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const readAs = async (castKey, path = "/today") =>
  (await server.createClientAs(castKey).get(path).expect(200)).body;

async function createRecord(path, values = {}, castKey = "counsellor") {
  const body = { studentId: server.ids.student, ...values };
  return (await server.createClientAs(castKey).post(path).send(body).expect(201)).body;
}

test.each(["student", "parent"])("a %s has no Today", async (castKey) => {
  expect((await server.createClientAs(castKey).get("/today")).status).toBe(403);
});

test("a teacher gets no guidance figures", async () => {
  expect((await readAs("teacher")).guidance).toBeNull();
});

test("the attention preview is the top of the attention list", async () => {
  await insertSnapshot(server, "student", { attendance: 85 });
  await insertSnapshot(server, "classmate", { attendance: 60 });

  const { items } = await readAs("counsellor", "/attention");

  expect((await readAs("counsellor")).attention).toEqual({ items, totalCount: 2 });
});

test("the meetings are those of the day in the school's time zone", async () => {
  await createRecord("/meetings", { at: "2027-01-06T20:59:00Z", topic: "yesterday" });
  await createRecord("/meetings", { at: "2027-01-06T21:01:00Z", topic: "today" });
  await createRecord("/meetings", { at: "2027-01-07T21:01:00Z", topic: "tomorrow" });

  expect((await readAs("counsellor")).guidance.meetings).toMatchObject([{ topic: "today" }]);
});

test("the upcoming meetings are those of the next seven days", async () => {
  await createRecord("/meetings", { at: "2027-01-07T20:59:00Z", topic: "today" });
  await createRecord("/meetings", { at: "2027-01-07T21:01:00Z", topic: "day 1" });
  await createRecord("/meetings", { at: "2027-01-14T20:59:00Z", topic: "day 7" });
  await createRecord("/meetings", { at: "2027-01-14T21:01:00Z", topic: "day 8" });

  const { upcomingMeetings } = (await readAs("counsellor")).guidance;

  expect(upcomingMeetings).toMatchObject([{ topic: "day 1" }, { topic: "day 7" }]);
});

test.each([
  ["counsellor", 2],
  ["teacher", 1],
  ["secondTeacher", 0],
])("the %s's waiting request count is %i", async (castKey, expectedCount) => {
  await insertRequest(server, "student", "student");
  await insertRequest(server, "teacher", "student");
  const answeredRequest = await insertRequest(server, "teacher", "student");
  await createRecord("/cases", { requestId: answeredRequest.id });

  expect((await readAs(castKey)).waitingRequestCount).toBe(expectedCount);
});

test("the open case count leaves out a colleague's cases", async () => {
  await createRecord("/cases");
  await createRecord("/cases", { studentId: server.ids.classmate }, "secondCounsellor");

  expect((await readAs("counsellor")).guidance.openCaseCount).toBe(1);
});

test("an action item is overdue from the day after its due date", async () => {
  const { id: caseId } = await createRecord("/cases");
  for (const dueDate of [null, "2027-01-07", "2027-01-06"]) {
    const item = { text: "Check in", assigneeId: server.ids.teacher, dueDate };
    await createRecord(`/cases/${caseId}/action-items`, item);
  }

  expect((await readAs("teacher")).actionItems).toMatchObject({ totalCount: 3, overdueCount: 1 });
});

test("the caseload counts an overdue item that is assigned to a teacher", async () => {
  const { id: caseId } = await createRecord("/cases");
  const item = { text: "Check in", assigneeId: server.ids.teacher, dueDate: "2027-01-06" };
  await createRecord(`/cases/${caseId}/action-items`, item);
  await createRecord(`/cases/${caseId}/action-items`, item);

  expect((await readAs("counsellor")).guidance).toMatchObject({
    openCaseCount: 1,
    overdueItemCount: 2,
  });
});

test("a plan appears on its review date", async () => {
  const plan = { goals: "Attend every first lesson.", interventions: [] };
  const duePlan = await createRecord("/plans", { ...plan, reviewDate: "2027-01-07" });
  await createRecord("/plans", { ...plan, reviewDate: "2027-01-08" });

  expect((await readAs("counsellor")).duePlans.items).toMatchObject([{ id: duePlan.id }]);
});

describe("unacknowledged warnings", () => {
  const sendAlert = (kind) => createRecord("/alerts", { kind, text: "Missed morning lessons." });

  async function getWarningCounts() {
    return {
      figure: (await readAs("counsellor")).guidance.unacknowledgedWarningCount,
      list: (await readAs("counsellor", "/warnings")).items.length,
    };
  }

  test("a warning counts once, however many parents received it", async () => {
    await sendAlert("warning");

    expect(await getWarningCounts()).toEqual({ figure: 1, list: 1 });
  });

  test("a recommendation does not count", async () => {
    await sendAlert("recommendation");

    expect(await getWarningCounts()).toEqual({ figure: 0, list: 0 });
  });

  test("one parent's acknowledgement is enough", async () => {
    const { id } = await sendAlert("warning");

    await server.createClientAs("parent").post(`/alerts/${id}/acknowledge`).expect(200);

    expect(await getWarningCounts()).toEqual({ figure: 0, list: 0 });
  });

  test("a warning stops counting after 30 days", async () => {
    await sendAlert("warning");

    server.clock.advanceTime({ days: 31 });

    expect(await getWarningCounts()).toEqual({ figure: 0, list: 0 });
  });
});
