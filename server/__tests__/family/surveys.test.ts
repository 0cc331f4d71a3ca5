import { surveyAnswers } from "../../src/db/schema/surveys";
import { insertAnswer, insertSurvey } from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const answerSurvey = (survey, hours) =>
  server
    .createClientAs("parent")
    .post(`/surveys/${survey.id}/answers`)
    .send({
      hoursByCategory: { games: 1, social: 1, video: 1, study: 1, ...hours },
      bedtimeUse: false,
    });

test("check 6: a total of 25 hours is refused and nothing is stored", async () => {
  const survey = await insertSurvey(server);

  const { body } = await answerSurvey(survey, {
    games: 12,
    social: 8,
    video: 3.5,
    study: 1.5,
  }).expect(422);

  expect(body.reason).toBe("The total must be 24 hours or less.");
  expect(await server.ownerDb.$count(surveyAnswers)).toBe(0);
});

test("hours that total exactly 24 are stored as sent", async () => {
  const hours = { games: 1.1, social: 5.3, video: 9.8, study: 7.8 };

  const { body } = await answerSurvey(await insertSurvey(server), hours).expect(201);

  expect(body.hoursByCategory).toEqual(hours);
});

test("the database refuses a total above 24 hours", async () => {
  const attempt = insertAnswer(server, await insertSurvey(server), "parent", { games: 23 });

  await expect(attempt).rejects.toMatchObject({ cause: { constraint: "survey_hours_range" } });
});

test.each([
  ["23:59 on the day before it opens", "2027-01-04T23:59+03:00", 422],
  ["00:01 on its first day", "2027-01-05T00:01+03:00", 201],
  ["23:59 on its last day", "2027-01-15T23:59+03:00", 201],
  ["00:01 on the day after", "2027-01-16T00:01+03:00", 422],
])("at %s in the school's zone (%s) a survey answers %i", async (_description, time, status) => {
  const survey = await insertSurvey(server, { openFrom: "2027-01-05", openTo: "2027-01-15" });
  server.clock.setTime(time);

  await answerSurvey(survey).expect(status);
});

test("a parent's second answer replaces their first", async () => {
  const survey = await insertSurvey(server);

  await answerSurvey(survey, { games: 1 });
  await answerSurvey(survey, { games: 2 });

  expect(await server.ownerDb.select().from(surveyAnswers)).toMatchObject([{ games: 2 }]);
});

test("the counsellor sees who has answered and who has not", async () => {
  const survey = await insertSurvey(server);
  await answerSurvey(survey);

  const { body } = await server.createClientAs("counsellor").get(`/surveys/${survey.id}`);

  expect(body).toMatchObject({
    answers: [{ displayName: "Sevgi Aydın" }],
    pendingParents: [{ displayName: "Murat Aydın" }],
  });
});

test("a parent does not learn who else was asked", async () => {
  const survey = await insertSurvey(server);

  const { body } = await server.createClientAs("parent").get(`/surveys/${survey.id}`);

  expect(body.pendingParents).toMatchObject([{ parentId: server.ids.parent }]);
});

test("a parent's list has open surveys, then closed ones, and none that is upcoming", async () => {
  const closed = await insertSurvey(server, { openFrom: "2026-12-01", openTo: "2026-12-08" });
  const open = await insertSurvey(server);
  await insertSurvey(server, { openFrom: "2027-02-01", openTo: "2027-02-08" });

  const { body } = await server.createClientAs("parent").get("/surveys");

  expect(body.items.map((survey) => survey.id)).toEqual([open.id, closed.id]);
});

test("a survey cannot close before it opens", async () => {
  const { body } = await server
    .createClientAs("counsellor")
    .post("/surveys")
    .send({ studentId: server.ids.student, openFrom: "2027-01-10", openTo: "2027-01-09" })
    .expect(422);

  expect(body.reason).toBe("The last day can't be before the first.");
});

test("the profile charts the mean of the parents' answers, oldest first", async () => {
  const current = await insertSurvey(server);
  await insertAnswer(server, current, "parent", { games: 1 });
  await insertAnswer(server, current, "secondParent", { games: 2.5 });
  await insertAnswer(server, await insertSurvey(server, { openFrom: "2026-12-01" }), "parent", {
    games: 4,
  });

  const { body } = await server.createClientAs("counsellor").get(`/students/${server.ids.student}`);

  expect(body.family.screenTime).toMatchObject([
    { date: "2026-12-01", hoursByCategory: { games: 4 } },
    { date: current.openFrom, hoursByCategory: { games: 1.75 } },
  ]);
});
