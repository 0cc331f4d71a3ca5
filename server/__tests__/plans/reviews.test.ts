import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { enrolments, users } from "../../src/db/schema/people";
import { listDuePlans } from "../../src/features/plans/plan-lists.queries";
import { insertSnapshot } from "../support/fixtures";
import { insertPlan } from "../support/plan-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

let plan;
beforeEach(async () => {
  plan = await insertPlan(server, "teacher", "student", {
    startedOn: "2026-12-01",
    reviewDate: "2027-01-07",
  });
});

const getPlan = async (castKey = "teacher") =>
  (await server.createClientAs(castKey).get(`/plans/${plan.id}`)).body;

const postReview = (values = {}, castKey = "teacher") =>
  server
    .createClientAs(castKey)
    .post(`/plans/${plan.id}/reviews`)
    .send({ outcome: "improving", nextReviewDate: "2027-02-04", ...values });

test.each([
  ["2027-01-06T20:59:59Z", 0],
  ["2027-01-06T21:00:00Z", 1],
])("a plan falls due at the school's midnight: at %s, %i is due", async (time, expectedCount) => {
  server.clock.setTime(time);

  expect(await server.runAs("teacher", listDuePlans)).toHaveLength(expectedCount);
});

test("a plan is due only for its author", async () => {
  expect(await server.runAs("secondTeacher", listDuePlans)).toEqual([]);
});

test("a review records its outcome and moves the review date", async () => {
  await postReview({ note: "Mornings are better." }).expect(201);

  expect(await getPlan()).toMatchObject({
    reviewDate: "2027-02-04",
    isDue: false,
    reviews: [{ reviewedOn: "2027-01-07", outcome: "improving", note: "Mornings are better." }],
  });
});

test("a review with no next date ends the plan", async () => {
  await postReview({ outcome: "met", nextReviewDate: null });

  expect(await getPlan()).toMatchObject({ status: "ended", isDue: false });
});

test("a review with a next date restarts an ended plan", async () => {
  await postReview({ outcome: "met", nextReviewDate: null });
  await postReview({ outcome: "worse" });

  expect(await getPlan()).toMatchObject({
    status: "active",
    reviews: [{ outcome: "worse" }, { outcome: "met" }],
  });
});

test("a review that is sent twice is stored once", async () => {
  const id = randomUUID();

  await Promise.all([postReview({ id }).expect(201), postReview({ id }).expect(201)]);

  expect((await getPlan()).reviews).toHaveLength(1);
});

test("a retry of a review stores its corrected next date", async () => {
  const id = randomUUID();
  await postReview({ id });
  await postReview({ id });

  await postReview({ id, nextReviewDate: "2027-03-01" }).expect(201);

  expect((await getPlan()).reviewDate).toBe("2027-03-01");
});

test("a late retry of an earlier review does not restart an ended plan", async () => {
  const id = randomUUID();
  await postReview({ id });
  await postReview({ outcome: "met", nextReviewDate: null });

  await postReview({ id }).expect(409);

  expect((await getPlan()).status).toBe("ended");
});

describe.each([
  ["has left", () => server.updateRow(users, server.ids.teacher, { active: false })],
  [
    "no longer teaches the student",
    () => server.ownerDb.delete(enrolments).where(eq(enrolments.userId, server.ids.teacher)),
  ],
])("when the author %s", (_, removeAuthor) => {
  beforeEach(async () => {
    await removeAuthor();
  });

  test("a counsellor is offered the review", async () => {
    expect((await getPlan("counsellor")).canReview).toBe(true);
  });

  test("a counsellor's review takes the plan over", async () => {
    await postReview({ nextReviewDate: null }, "counsellor").expect(201);

    expect(await getPlan("counsellor")).toMatchObject({
      status: "ended",
      authorId: server.ids.counsellor,
    });
  });

  test("another teacher cannot review it", async () => {
    await postReview({}, "secondTeacher").expect(403);
  });
});

test.each([
  ["teacher", true],
  ["secondTeacher", false],
  ["counsellor", false],
])("while the author teaches the student, the %s's canReview is %p", async (castKey, expected) => {
  expect((await getPlan(castKey)).canReview).toBe(expected);
});

test("the next review cannot be today", async () => {
  const response = await postReview({ nextReviewDate: "2027-01-07" }).expect(422);

  expect(response.body.reason).toBe("The next review must be after today.");
});

test.each(["secondTeacher", "counsellor"])("the %s cannot review it", async (castKey) => {
  await postReview({}, castKey).expect(403);
});

test.each([
  [
    "around the start",
    ["2026-11-01", "2026-12-01", "2026-12-15", "2027-01-05"],
    "2026-12-01",
    "2027-01-05",
  ],
  ["only before the start", ["2026-11-01", "2026-11-15"], "2026-11-15", undefined],
  ["only after the start", ["2026-12-15", "2027-01-05"], "2026-12-15", "2027-01-05"],
  ["missing", [], undefined, undefined],
])("progress with snapshots %s", async (_, dates, baselineDate, latestDate) => {
  for (const date of dates) await insertSnapshot(server, "student", { date });

  const { baseline, latest } = (await getPlan()).progress;

  expect([baseline?.date, latest?.date]).toEqual([baselineDate, latestDate]);
});
