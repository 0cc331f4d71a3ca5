import { platformEndpoints, recordsSchema } from "@waymark/contract/platform";

import { users } from "../../src/db/schema/people";
import { LOCK_ROSTER_SQL } from "../../src/intake/run-import";
import { TABLE_KINDS } from "../../src/intake/source";
import { createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";
import { createPlatformClient } from "./platform-client";

const server = setUpTestServer();
const { signIn } = createSignInSteps(server);

const NEW_TEACHER = {
  person_id: "T-900",
  school_id: "hillcrest",
  role: "teacher",
  display_name: "Ada Okafor",
  email: "ada@example.org",
  phone: null,
};

const pushBody = (body) => createPlatformClient(server).post("/platform/records").send(body);
const pushNewTeacher = (options = {}) =>
  pushBody({ records: { people: [NEW_TEACHER] }, ...options });
const getMeStatus = async (castKey) => (await server.createClientAs(castKey).get("/me")).status;

test("no platform call accepts a counsellor's session as the key", async () => {
  for (const { method, path } of Object.values(platformEndpoints)) {
    await server.createClientAs("counsellor")[method](path).expect(401);
  }
});

test("the platform's key is not a session", async () => {
  await createPlatformClient(server).get("/students").expect(401);
});

test("a push takes every table that an import takes", () => {
  expect(Object.keys(recordsSchema.shape)).toEqual(TABLE_KINDS);
});

test("a new person signs in with the code in the reply", async () => {
  const { body } = await pushNewTeacher();

  const response = await signIn({ ...body.issuedCodes[0], email: NEW_TEACHER.email });

  expect(response.body.role).toBe("teacher");
});

test("a repeated push changes nothing and issues no code", async () => {
  await pushNewTeacher();

  expect((await pushNewTeacher()).body).toMatchObject({
    tables: [{ kind: "people", created: 0, changed: 0, unchanged: 1 }],
    issuedCodes: [],
  });
});

test("pushed scores reach the student", async () => {
  const snapshot = {
    student_id: "student",
    date: "2026-12-18",
    attendance: 70.5,
    grade_avg: 51,
    sel_avg: 89.5,
  };
  await pushBody({ records: { academics: [snapshot] } }).expect(200);

  const { body } = await server
    .createClientAs("student")
    .get(`/students/${server.ids.student}/risk`);

  expect(body.items).toMatchObject([{ index: 34, band: "medium" }]);
});

test("a push is partial by default, so nobody leaves", async () => {
  await pushNewTeacher().expect(200);

  expect(await getMeStatus("otherSchoolStudent")).toBe(200);
});

test("a whole roster that drops everyone is refused", async () => {
  await pushNewTeacher({ partial: false }).expect(422);

  expect(await getMeStatus("otherSchoolStudent")).toBe(200);
});

test("allowLeavers lets a whole roster remove the people that it leaves out", async () => {
  await pushNewTeacher({ partial: false, allowLeavers: true }).expect(200);

  expect(await getMeStatus("otherSchoolStudent")).toBe(401);
});

test("a dry run summarises and stores nothing", async () => {
  const userCount = await server.ownerDb.$count(users);

  const { body } = await pushNewTeacher({ dryRun: true });

  expect(body).toMatchObject({ tables: [{ created: 1 }], issuedCodes: [] });
  expect(await server.ownerDb.$count(users)).toBe(userCount);
});

test("a bad record is refused by table, row and column", async () => {
  const people = [NEW_TEACHER, { ...NEW_TEACHER, person_id: "T-901", role: "janitor" }];

  expect(await pushBody({ records: { people } })).toMatchObject({
    status: 422,
    body: {
      code: "operation_refused",
      reason: expect.stringContaining("people, row 2, column role"),
    },
  });
});

test.each([
  ["an unknown table", { records: { pupils: [] } }],
  ["a misspelt option", { records: {}, dry_run: true }],
  ["a nested value", { records: { people: [{ ...NEW_TEACHER, email: {} }] } }],
  ["a NUL character", { records: { people: [{ ...NEW_TEACHER, display_name: "A\0" }] } }],
])("%s answers 422", async (_, body) => {
  await pushBody(body).expect(422);
});

test("sign-in works while a full queue of pushes waits for a running import", async () => {
  const importClient = await server.ownerDb.$client.connect();
  await importClient.query(`begin; ${LOCK_ROSTER_SQL}`);
  const pushes = Array.from({ length: 21 }, async () => (await pushBody({ records: {} })).status);

  try {
    expect(await Promise.race(pushes)).toBe(429);
    expect((await signIn()).status).toBe(200);
  } finally {
    importClient.release(true);
    await Promise.all(pushes);
  }
});

test("records with more than 200 columns between them are refused", async () => {
  const personality = Array.from({ length: 200 }, (_, index) => ({
    student_id: "student",
    taken_at: "2026-10-12",
    openness: 50,
    [`note_${index}`]: "text",
  }));

  const { body } = await pushBody({ records: { personality } }).expect(422);

  expect(body.reason).toContain("limit of 200 columns");
});
