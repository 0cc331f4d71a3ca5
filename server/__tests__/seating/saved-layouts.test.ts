import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { enrolments, studentProfiles } from "../../src/db/schema/people";
import { seatingRules, seatingSeats } from "../../src/db/schema/seating";
import { setUpTestServer } from "../support/test-server";
import { enrolStudents } from "./enrol-students";

const server = setUpTestServer();

function buildLayout() {
  const { student, classmate } = server.ids;
  return {
    rows: 2,
    cols: 3,
    seats: [
      { row: 0, col: 0, studentId: student },
      { row: 0, col: 2, studentId: classmate },
    ],
    rules: [
      { kind: "front", studentIds: [student] },
      { kind: "apart", studentIds: [student, classmate] },
      { kind: "together", studentIds: [classmate, student] },
      { kind: "pinned", studentIds: [classmate], row: 0, col: 2 },
      { kind: "blocked", studentIds: [], row: 1, col: 1 },
    ],
  };
}

const postPlan = (values, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .post("/seating")
    .send({ classId: server.ids.class10B, ...buildLayout(), ...values });

const putPlan = (planId, values, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .put(`/seating/${planId}`)
    .send({ ...buildLayout(), ...values });

const createPlan = async (values) => (await postPlan(values).expect(201)).body;

const getPlan = async (planId, castKey = "teacher") =>
  (await server.createClientAs(castKey).get(`/seating/${planId}`).expect(200)).body;

const listPlans = async (castKey = "teacher") =>
  (await server.createClientAs(castKey).get("/seating").expect(200)).body.items;

test("a saved layout reopens with its seats and rules", async () => {
  const { id } = await createPlan();

  expect(await getPlan(id)).toMatchObject({ ...buildLayout(), className: "10-B" });
});

test("a create that is sent twice stores one layout", async () => {
  const id = randomUUID();

  await createPlan({ id });
  await createPlan({ id });

  expect(await listPlans()).toHaveLength(1);
});

test("the list starts with the latest change", async () => {
  const first = await createPlan();
  const second = await createPlan();
  server.clock.advanceTime({ minutes: 1 });

  await putPlan(first.id).expect(200);

  expect((await listPlans()).map((plan) => plan.id)).toEqual([first.id, second.id]);
});

test("an edit replaces the grid, seats and rules", async () => {
  const { id, version } = await createPlan();
  const layout = {
    rows: 4,
    cols: 4,
    seats: [{ row: 3, col: 3, studentId: server.ids.student }],
    rules: [],
  };

  await putPlan(id, { ...layout, version }).expect(200);

  expect(await getPlan(id)).toMatchObject(layout);
});

test("a stale edit answers 409", async () => {
  const { id, version } = await createPlan();
  await putPlan(id, { version }).expect(200);

  await putPlan(id, { version }).expect(409);
});

test("an edit to a grid smaller than the class changes nothing", async () => {
  const plan = await createPlan();

  const { body } = await putPlan(plan.id, { rows: 1, cols: 1, seats: [], rules: [] }).expect(422);

  expect(body.reason).toBe("grid smaller than class");
  expect(await getPlan(plan.id)).toEqual(plan);
});

test("a layout cannot seat a student of another class", async () => {
  const seats = [{ row: 0, col: 0, studentId: server.ids.otherStudent }];

  await postPlan({ seats }, "counsellor").expect(403);
});

test("the author deletes a layout", async () => {
  const { id } = await createPlan();

  await server.createClientAs("teacher").delete(`/seating/${id}`).expect(204);

  expect(await listPlans()).toEqual([]);
});

test.each(["secondTeacher", "counsellor"])(
  "a colleague's layout is read-only for %s",
  async (castKey) => {
    const plan = await createPlan();

    await putPlan(plan.id, { seats: [] }, castKey).expect(403);
    await postPlan({ id: plan.id, seats: [] }, castKey).expect(403);
    await server.createClientAs(castKey).delete(`/seating/${plan.id}`).expect(403);

    expect(await getPlan(plan.id, castKey)).toEqual(plan);
  },
);

test("a teacher of another class cannot see the layout", async () => {
  const { id } = await createPlan();

  await server.createClientAs("otherTeacher").get(`/seating/${id}`).expect(403);
  expect(await listPlans("otherTeacher")).toEqual([]);
});

test("a layout still opens when the class has outgrown its grid", async () => {
  const { id } = await createPlan();

  await enrolStudents(server, Array(5).fill("Ada Demir"));

  const plan = await getPlan(id);
  expect(plan.students).toHaveLength(7);
  expect(plan.seats).toEqual(buildLayout().seats);
});

test("a student who left the class is left out of the seats and rules", async () => {
  const { id } = await createPlan();

  await server.ownerDb.delete(enrolments).where(eq(enrolments.userId, server.ids.classmate));

  const plan = await getPlan(id);
  expect(plan.seats.map((seat) => seat.studentId)).toEqual([server.ids.student]);
  expect(plan.rules.map((rule) => rule.kind)).toEqual(["front", "blocked"]);
});

test("erasing a student deletes their seat and every rule about them", async () => {
  const { ownerDb, ids } = server;
  await createPlan();

  await ownerDb.delete(studentProfiles).where(eq(studentProfiles.userId, ids.classmate));

  const seatRows = await ownerDb.select().from(seatingSeats);
  const ruleRows = await ownerDb.select().from(seatingRules).orderBy(seatingRules.position);
  expect(seatRows.map((row) => row.studentId)).toEqual([ids.student]);
  expect(ruleRows.map((row) => row.kind)).toEqual(["front", "blocked"]);
});
