import { randomUUID } from "node:crypto";

import { CAST } from "../../../dev/demo/cast";
import { meetingRequests } from "../../src/db/schema/requests";
import { db } from "../../src/db/scope";
import { blockParentLink } from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const sendRequest = (senderKey, values = {}) =>
  server
    .createClientAs(senderKey)
    .post("/requests")
    .send({ studentId: server.ids.student, reason: "Exams frighten me.", ...values });

const sendInParallel = async (senderKey, requestCount) =>
  (await Promise.all(Array.from({ length: requestCount }, () => sendRequest(senderKey))))
    .map((response) => response.status)
    .sort();

const listRequests = async (castKey) =>
  (await server.createClientAs(castKey).get("/requests").expect(200)).body.items;

test.each(["student", "parent", "teacher"])("a %s's request starts as waiting", async (role) => {
  const { body } = await sendRequest(role, { alreadyTried: "A study plan." }).expect(201);

  expect(body).toMatchObject({
    status: "waiting",
    reason: "Exams frighten me.",
    alreadyTried: "A study plan.",
    student: { displayName: "Defne Aydın", className: "10-B" },
    sender: { role },
  });
});

test.each([
  ["student", 1],
  ["counsellor", 1],
  ["parent", 0],
  ["teacher", 0],
  ["otherSchoolCounsellor", 0],
])("after a student's request, the %s's list has %i items", async (castKey, expectedCount) => {
  await sendRequest("student").expect(201);

  expect(await listRequests(castKey)).toHaveLength(expectedCount);
});

test.each(["classmate", "otherParent", "otherTeacher", "otherSchoolStudent"])(
  "%s cannot send a request about an unrelated student",
  async (castKey) => {
    expect((await sendRequest(castKey)).status).toBe(403);
  },
);

test("a blank reason is refused", async () => {
  expect((await sendRequest("student", { reason: "  " })).status).toBe(422);
});

test("a blocked link hides the parent's own request", async () => {
  await sendRequest("parent").expect(201);

  await blockParentLink(server, "parent");

  expect(await listRequests("parent")).toEqual([]);
});

test("plain SQL as the sender cannot backdate a request", async () => {
  await sendRequest("student").expect(201);

  const attempt = server.runAs("student", () =>
    db.update(meetingRequests).set({ createdAt: new Date(0) }),
  );

  await expect(attempt).rejects.toMatchObject({ cause: { code: "42501" } });
});

describe("notices", () => {
  beforeEach(async () => {
    const id = randomUUID();
    await Promise.all([sendRequest("student", { id }), sendRequest("student", { id })]);
    await server.runDueJobs();
  });

  test("each counsellor of the school gets one, even after a double tap", () => {
    expect(server.inbox.messages.map((message) => message.to).sort()).toEqual([
      CAST.counsellor.email,
      CAST.secondCounsellor.email,
    ]);
  });

  test("they carry neither the student's name nor the reason", () => {
    expect(JSON.stringify(server.inbox.messages)).not.toMatch(/Defne|Exams/);
  });
});

describe("a repeated id", () => {
  const id = randomUUID();
  beforeEach(() => sendRequest("student", { id }).expect(201));

  test("keeps one record, with the latest text", async () => {
    await sendRequest("student", { id, reason: "And I cannot sleep." }).expect(201);

    expect(await listRequests("student")).toMatchObject([{ id, reason: "And I cannot sleep." }]);
  });

  test("is refused from another sender", async () => {
    expect((await sendRequest("parent", { id })).status).toBe(403);
  });
});

describe("the daily limit", () => {
  test("holds for parallel requests", async () => {
    expect(await sendInParallel("student", 7)).toEqual([201, 201, 201, 201, 201, 429, 429]);
  });

  test("ends 24 hours later", async () => {
    await sendInParallel("student", 5);

    server.clock.advanceTime({ hours: 24 });

    expect((await sendRequest("student")).status).toBe(201);
  });

  test("is higher for a teacher", async () => {
    expect(await sendInParallel("teacher", 7)).not.toContain(429);
  });
});
