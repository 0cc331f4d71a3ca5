import {
  blockParentLink,
  insertAlert,
  insertAnswer,
  insertSurvey,
  insertTask,
} from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const getBadges = async (castKey) => (await server.createClientAs(castKey).get("/me")).body.badges;

test("a student's badge counts their open tasks", async () => {
  await insertTask(server);
  await insertTask(server, { status: "done" });
  await insertTask(server, server.getStudentColumns("classmate"));

  expect(await getBadges("student")).toEqual({ openTasks: 1, unreadAlerts: 0, openSurveys: 0 });
});

test("a parent's badge counts unread alerts across their children", async () => {
  await insertAlert(server);
  await insertAlert(server, server.getStudentColumns("sibling"));
  const readAlert = await insertAlert(server);
  await server.createClientAs("parent").post(`/alerts/${readAlert.id}/read`);

  expect((await getBadges("parent")).unreadAlerts).toBe(2);
});

test("a parent's badge counts the open surveys that they have not answered", async () => {
  await insertSurvey(server, server.getStudentColumns("sibling"));
  await insertAnswer(server, await insertSurvey(server), "secondParent");
  await insertAnswer(server, await insertSurvey(server), "parent");
  await insertSurvey(server, { openTo: "2027-01-06" });
  await insertSurvey(server, { openFrom: "2027-01-08" });

  expect((await getBadges("parent")).openSurveys).toBe(2);
});

test("the parent home holds each child's alerts and unanswered survey", async () => {
  const alert = await insertAlert(server);
  const survey = await insertSurvey(server, server.getStudentColumns("sibling"));

  const { body } = await server.createClientAs("parent").get("/children");

  expect(body.items).toMatchObject([
    { displayName: "Defne Aydın", latestAlerts: [{ id: alert.id }], unansweredSurvey: null },
    { displayName: "Kaan Aydın", latestAlerts: [], unansweredSurvey: { id: survey.id } },
  ]);
});

test("a blocked link clears that child's badges", async () => {
  await insertAlert(server);
  await insertSurvey(server);

  await blockParentLink(server, "parent");

  expect(await getBadges("parent")).toEqual({ openTasks: 0, unreadAlerts: 0, openSurveys: 0 });
});

test.each([
  ["alerts", insertAlert],
  ["surveys", insertSurvey],
])("a blocked link hides that child's %s", async (resource, insertRecord) => {
  const record = await insertRecord(server);

  await blockParentLink(server, "parent");

  await server.createClientAs("parent").get(`/${resource}/${record.id}`).expect(403);
});
