import { randomUUID } from "node:crypto";

import { isRuleMet } from "@waymark/contract/seating-layout";

import { MAX_SEATING_REQUESTS_PER_WINDOW } from "../../src/features/seating/seating.routes";
import { setUpTestServer } from "../support/test-server";
import { enrolStudents } from "./enrol-students";

const server = setUpTestServer();

beforeEach(() => enrolStudents(server, Array(28).fill("Ada Demir")));

const requestSeats = (path, values, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .post(path)
    .send({ classId: server.ids.class10B, rows: 5, cols: 6, ...values });

const buildRules = ({ student, classmate }) => [
  { kind: "pinned", studentIds: [student], row: 1, col: 3 },
  { kind: "front", studentIds: [classmate] },
  { kind: "together", studentIds: [student, classmate] },
  { kind: "blocked", studentIds: [], row: 0, col: 0 },
];

describe.each(["/seating/suggest", "/seating/arrange"])("%s", (path) => {
  test("check 8: a class of 30 on a 5×5 grid is refused before the AI is asked", async () => {
    const { body } = await requestSeats(path, { cols: 5 }).expect(422);

    expect(body.reason).toBe("grid smaller than class");
    expect(server.aiService.requests).toEqual([]);
  });

  test("a blocked desk does not count as a seat", async () => {
    const rules = [{ kind: "blocked", row: 0, col: 0 }];

    const { body } = await requestSeats(path, { rules }).expect(422);

    expect(body.reason).toBe("grid smaller than class");
  });

  test("seats each student once", async () => {
    const { body } = await requestSeats(path).expect(200);

    expect(body.seats).toHaveLength(30);
    expect(new Set(body.seats.map((seat) => seat.studentId)).size).toBe(30);
  });

  test("meets the rules", async () => {
    const rules = buildRules(server.ids);

    const { body } = await requestSeats(path, { rows: 6, rules }).expect(200);

    expect(rules.filter((rule) => !isRuleMet(rule, body.seats))).toEqual([]);
  });

  test.each(["otherTeacher", "otherSchoolCounsellor", "student", "parent"])(
    "refuses %s",
    async (castKey) => {
      await requestSeats(path, {}, castKey).expect(403);
    },
  );

  test("a rule about another class's student is refused like one about an unknown id", async () => {
    const requestWithRule = (studentId) =>
      requestSeats(path, { rules: [{ kind: "front", studentIds: [studentId] }] }).expect(403);

    const outsider = await requestWithRule(server.ids.otherStudent);
    const unknown = await requestWithRule(randomUUID());

    expect(outsider.body).toEqual(unknown.body);
  });
});

test("the AI receives no rules, and the reply holds exactly what it received", async () => {
  const { body } = await requestSeats("/seating/suggest", {
    rows: 6,
    rules: buildRules(server.ids),
  });

  const receivedPayload = JSON.parse(server.aiService.requests[0].body);
  expect(Object.keys(receivedPayload)).toEqual(["rows", "cols", "students"]);
  expect(body.sentPayload).toEqual(receivedPayload);
});

test.each(["failing", "refusing", "nonsensical"])("a %s AI gives one clear error", async (mode) => {
  server.aiService.mode = mode;

  const { body } = await requestSeats("/seating/suggest").expect(502);

  expect(body.code).toBe("ai_failed");
});

test("arranging never calls the AI", async () => {
  await requestSeats("/seating/arrange").expect(200);

  expect(server.aiService.requests).toEqual([]);
});

test("arranging keeps the seats that it is given", async () => {
  const seat = { row: 4, col: 2, studentId: server.ids.student };

  const { body } = await requestSeats("/seating/arrange", { seats: [seat] }).expect(200);

  expect(body.seats).toContainEqual(seat);
});

test("searches are rate-limited per user", async () => {
  for (let count = 0; count < MAX_SEATING_REQUESTS_PER_WINDOW; count++) {
    await requestSeats("/seating/arrange").expect(200);
  }

  await requestSeats("/seating/arrange").expect(429).expect("Retry-After", /^\d+$/);
  await requestSeats("/seating/arrange", {}, "secondTeacher").expect(200);
});
