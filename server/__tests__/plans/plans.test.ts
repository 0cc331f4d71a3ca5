import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { studentProfiles, users } from "../../src/db/schema/people";
import { planReviews, supportPlans } from "../../src/db/schema/plans";
import { insertPlan, insertReview } from "../support/plan-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const CONTENT = {
  goals: "Attend nine in ten first lessons.",
  interventions: [
    { text: "Morning check-in 🙂", source: "ai", edited: true },
    { text: "Weekly note home", source: "manual" },
  ],
  reviewDate: "2027-02-04",
};

const createPlan = (values = {}, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .post("/plans")
    .send({ studentId: server.ids.student, ...CONTENT, ...values });

const getAs = async (castKey, path) => (await server.createClientAs(castKey).get(path)).body;

describe("creating", () => {
  test("a plan keeps each intervention's source", async () => {
    const response = await createPlan().expect(201);

    expect(response.body).toMatchObject({
      ...CONTENT,
      authorId: server.ids.teacher,
      startedOn: "2027-01-07",
    });
  });

  test("a create that is sent twice stores one plan", async () => {
    const id = randomUUID();

    await Promise.all([createPlan({ id }).expect(201), createPlan({ id }).expect(201)]);

    expect(await server.ownerDb.$count(supportPlans)).toBe(1);
  });

  test.each([
    ["a colleague's plan", "secondTeacher", "student"],
    ["a plan for another student", "teacher", "classmate"],
  ])("reusing the id of %s is refused", async (_, author, student) => {
    const { id } = await insertPlan(server, author, student);

    await createPlan({ id }).expect(403);
  });

  test.each([
    ["teacher", "otherStudent"],
    ["counsellor", "otherSchoolStudent"],
    ["parent", "student"],
  ])("the %s cannot write a plan for %s", async (castKey, student) => {
    await createPlan({ studentId: server.ids[student] }, castKey).expect(403);
  });

  test.each([
    ["blank goals", { goals: " " }],
    ["a blank intervention", { interventions: [{ text: "", source: "manual" }] }],
    ["an unpaired surrogate", { interventions: [{ text: "\uD83D", source: "manual" }] }],
    ["31 interventions", { interventions: Array(31).fill(CONTENT.interventions[0]) }],
    ["the year 0", { reviewDate: "0000-01-01" }],
  ])("%s answers 422", async (_, values) => {
    await createPlan(values).expect(422);
  });
});

describe("changing", () => {
  let plan;
  beforeEach(async () => {
    plan = await insertPlan(server, "teacher", "student");
  });

  const editPlan = (castKey, body) =>
    server.createClientAs(castKey).patch(`/plans/${plan.id}`).send(body);

  test("an edit changes only the fields that it names", async () => {
    const response = await editPlan("teacher", { goals: "New goals", version: 1 });

    expect(response.body).toMatchObject({
      goals: "New goals",
      interventions: plan.interventions,
      version: 2,
    });
  });

  test("a stale edit answers 409", async () => {
    await editPlan("teacher", { goals: "First", version: 1 });

    await editPlan("teacher", { goals: "Second", version: 1 }).expect(409);
  });

  test.each(["secondTeacher", "counsellor"])("the %s cannot edit it", async (castKey) => {
    await editPlan(castKey, { goals: "New goals" }).expect(403);
  });

  test("deleting a plan deletes its reviews", async () => {
    await insertReview(server, plan);

    await server.createClientAs("teacher").delete(`/plans/${plan.id}`).expect(204);

    expect(await server.ownerDb.$count(planReviews)).toBe(0);
  });

  test("erasing the student erases their plans and reviews", async () => {
    await insertReview(server, plan);

    await server.ownerDb.delete(studentProfiles).where(eq(studentProfiles.userId, plan.studentId));

    expect(await server.ownerDb.$count(supportPlans)).toBe(0);
    expect(await server.ownerDb.$count(planReviews)).toBe(0);
  });
});

describe("reading", () => {
  test("the student's other teacher reads the whole plan", async () => {
    const goals = "A long goal. ".repeat(50);
    const { id } = await insertPlan(server, "teacher", "student", { goals });

    expect(await getAs("secondTeacher", `/plans/${id}`)).toMatchObject({
      goals,
      authorName: "Daniel Reyes",
    });
  });

  test("the list holds active plans by review date", async () => {
    await insertPlan(server, "teacher", "student", { reviewDate: "2027-01-08" });
    await insertPlan(server, "counsellor", "classmate", { reviewDate: "2027-01-07" });
    await insertPlan(server, "teacher", "student", { status: "ended" });

    expect((await getAs("teacher", "/plans")).items).toMatchObject([
      { studentName: "Umut Kara", className: "10-B", isDue: true },
      { studentName: "Defne Aydın", className: "10-B", isDue: false },
    ]);
  });

  test("the list omits students who have left", async () => {
    await insertPlan(server, "counsellor", "student");
    await server.updateRow(users, server.ids.student, { active: false });

    expect((await getAs("counsellor", "/plans")).items).toEqual([]);
  });

  test("the profile shows the student's plans to their other teacher", async () => {
    const { id } = await insertPlan(server, "teacher", "student");
    await insertPlan(server, "teacher", "classmate");

    const profile = await getAs("secondTeacher", `/students/${server.ids.student}`);

    expect(profile.plans.items).toMatchObject([{ id }]);
  });

  test("the class gives each student's earliest active review date", async () => {
    await insertPlan(server, "teacher", "student", { reviewDate: "2027-02-01" });
    await insertPlan(server, "counsellor", "student", { reviewDate: "2027-01-20" });
    await insertPlan(server, "teacher", "classmate", { status: "ended" });

    const { students } = await getAs("teacher", `/classes/${server.ids.class10B}`);

    expect(
      Object.fromEntries(students.map((row) => [row.displayName, row.planReviewDate])),
    ).toEqual({
      "Defne Aydın": "2027-01-20",
      "Umut Kara": null,
    });
  });
});
