import { randomUUID } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import { studentProfiles } from "../../src/db/schema/people";
import { meetingRequests, requestAnswers } from "../../src/db/schema/requests";
import { db } from "../../src/db/scope";
import { setUpTestServer, START_TIME } from "../support/test-server";
import { insertRequest } from "./request-fixtures";

const TOMORROW = "2027-01-08T09:00:00.000Z";

const server = setUpTestServer();
let requestId;

beforeEach(async () => {
  requestId = (await insertRequest(server, "teacher", "student")).id;
});

const postAnswer = (path, values = {}) =>
  server
    .createClientAs("counsellor")
    .post(path)
    .send({ studentId: server.ids.student, requestId, ...values });

const listRequests = async (castKey, query = {}) =>
  (await server.createClientAs(castKey).get("/requests").query(query).expect(200)).body.items;

const getSenderStatus = async () => (await listRequests("teacher"))[0].status;

describe("with a planned meeting", () => {
  let meetingId;
  beforeEach(async () => {
    meetingId = (await postAnswer("/meetings", { at: TOMORROW }).expect(201)).body.id;
  });

  test("the request is planned", async () => {
    expect(await getSenderStatus()).toBe("planned");
  });

  test("it is done once the meeting has started", async () => {
    server.clock.setTime(TOMORROW);

    expect(await getSenderStatus()).toBe("done");
  });

  test("it is waiting again if the meeting is deleted", async () => {
    await server.createClientAs("counsellor").delete(`/meetings/${meetingId}`).expect(204);

    expect(await getSenderStatus()).toBe("waiting");
  });

  test("only a counsellor learns which meeting it is", async () => {
    expect(await listRequests("counsellor")).toMatchObject([{ meetingId }]);
    expect(await listRequests("teacher")).toMatchObject([{ meetingId: null }]);
  });

  test.each(["student", "parent", "secondTeacher", "otherSchoolCounsellor"])(
    "list_request_statuses returns nothing to %s",
    async (castKey) => {
      const { rows } = await server.runAs(castKey, () =>
        db.execute(sql`select * from list_request_statuses(now())`),
      );

      expect(rows).toEqual([]);
    },
  );

  test("erasing the student erases the request and its answer", async () => {
    await server.ownerDb
      .delete(studentProfiles)
      .where(eq(studentProfiles.userId, server.ids.student));

    expect(await server.ownerDb.$count(meetingRequests)).toBe(0);
    expect(await server.ownerDb.$count(requestAnswers)).toBe(0);
  });
});

describe("with a case", () => {
  let caseId;
  beforeEach(async () => {
    caseId = (await postAnswer("/cases").expect(201)).body.id;
  });

  test("the sender sees it as planned, with no case id", async () => {
    expect(await listRequests("teacher")).toMatchObject([{ status: "planned", caseId: null }]);
  });

  test("it is done once a meeting is held in that case", async () => {
    await postAnswer("/meetings", { caseId, at: START_TIME, requestId: undefined }).expect(201);

    expect(await getSenderStatus()).toBe("done");
  });

  test("a meeting from before the request does not count", async () => {
    const at = "2027-01-06T09:00:00.000Z";
    await postAnswer("/meetings", { caseId, at, requestId: undefined }).expect(201);

    expect(await getSenderStatus()).toBe("planned");
  });
});

test("a meeting with another student cannot answer the request", async () => {
  const response = await postAnswer("/meetings", { at: TOMORROW, studentId: server.ids.classmate });

  expect(response.status).toBe(403);
});

test("a counsellor can mark it as done without a meeting", async () => {
  await postAnswer(`/requests/${requestId}/close`).expect(204);

  expect(await getSenderStatus()).toBe("done");
});

test.each(["teacher", "otherSchoolCounsellor"])("%s cannot mark it as done", async (castKey) => {
  const response = await server.createClientAs(castKey).post(`/requests/${requestId}/close`);

  expect(response.status).toBe(403);
});

test("marking an unknown request as done answers 403", async () => {
  expect((await postAnswer(`/requests/${randomUUID()}/close`)).status).toBe(403);
});

test("the waiting view puts the longest wait first and omits answered requests", async () => {
  const newer = await insertRequest(server, "parent", "student");
  const older = await insertRequest(server, "student", "student", {
    createdAt: new Date("2027-01-04"),
  });
  await postAnswer(`/requests/${requestId}/close`).expect(204);

  const waitingRequests = await listRequests("counsellor", { view: "waiting" });

  expect(waitingRequests.map((request) => request.id)).toEqual([older.id, newer.id]);
});

test.each([
  ["teacher", 1],
  ["secondTeacher", 0],
  ["counsellor", 2],
])("the profile shows the %s %i requests", async (castKey, expectedCount) => {
  await insertRequest(server, "student", "student");

  const { body } = await server.createClientAs(castKey).get(`/students/${server.ids.student}`);

  expect(body.requests.items).toHaveLength(expectedCount);
});
