import { sql } from "drizzle-orm";

import { alertRecipients } from "../../src/db/schema/alerts";
import { db } from "../../src/db/scope";
import { blockParentLink, insertAlert } from "../support/family-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();

const BOTH_PARENTS = { parentKeys: ["parent", "secondParent"] };

const sendAlert = (body) =>
  server
    .createClientAs("counsellor")
    .post("/alerts")
    .send({ studentId: server.ids.student, kind: "recommendation", text: "Read daily.", ...body });

const getAlert = async (castKey, alert) =>
  (await server.createClientAs(castKey).get(`/alerts/${alert.id}`).expect(200)).body;

const editAlert = (alert, changes) =>
  server.createClientAs("counsellor").patch(`/alerts/${alert.id}`).send(changes).expect(200);

const acknowledgeAlert = (alert, body) =>
  server.createClientAs("parent").post(`/alerts/${alert.id}/acknowledge`).send(body);

test("an alert goes only to the chosen parents", async () => {
  const { body } = await sendAlert({ recipientIds: [server.ids.secondParent] }).expect(201);

  expect(body.recipients).toMatchObject([{ displayName: "Murat Aydın" }]);
});

test("without recipientIds an alert goes to every parent whose link is not blocked", async () => {
  await blockParentLink(server, "secondParent");

  const { body } = await sendAlert();

  expect(body.recipients).toMatchObject([{ displayName: "Sevgi Aydın" }]);
});

test("a recipient who is not linked to the student is refused", async () => {
  const { body } = await sendAlert({ recipientIds: [server.ids.otherParent] }).expect(422);

  expect(body.code).toBe("recipient_not_linked");
});

test("an alert about a student with no linked parent is refused", async () => {
  const { body } = await sendAlert({ studentId: server.ids.classmate }).expect(422);

  expect(body.code).toBe("no_linked_parent");
});

test("a parent's list covers all their children, newest first", async () => {
  await insertAlert(server);
  server.clock.advanceTime({ hours: 1 });
  await insertAlert(server, server.getStudentColumns("sibling"));

  const { body } = await server.createClientAs("parent").get("/alerts");

  expect(body.items.map((alert) => alert.studentName)).toEqual(["Kaan Aydın", "Defne Aydın"]);
});

test("read and acknowledged times are kept per parent", async () => {
  const alert = await insertAlert(server, BOTH_PARENTS);

  await server.createClientAs("secondParent").post(`/alerts/${alert.id}/read`).expect(204);
  const laterTime = server.clock.advanceTime({ hours: 1 }).toISOString();
  await acknowledgeAlert(alert).expect(200);

  expect((await getAlert("counsellor", alert)).recipients).toMatchObject([
    { displayName: "Murat Aydın", readAt: START_TIME, acknowledgedAt: null },
    { displayName: "Sevgi Aydın", readAt: laterTime, acknowledgedAt: laterTime },
  ]);
});

test("a parent learns nothing about another recipient", async () => {
  const alert = await insertAlert(server, BOTH_PARENTS);
  await acknowledgeAlert(alert);

  expect(await getAlert("secondParent", alert)).toMatchObject({
    readAt: null,
    acknowledgedAt: null,
    recipients: [{ parentId: server.ids.secondParent }],
  });
});

test("acknowledging twice keeps the first time", async () => {
  const alert = await insertAlert(server);
  await acknowledgeAlert(alert);
  server.clock.advanceTime({ hours: 1 });

  const { body } = await acknowledgeAlert(alert);

  expect(body.acknowledgedAt).toBe(START_TIME);
});

test("changing the text makes an acknowledged alert unread", async () => {
  const alert = await insertAlert(server);
  await acknowledgeAlert(alert);

  const { body } = await editAlert(alert, { text: "Something else" });

  expect(body).toMatchObject({ readAt: null, acknowledgedAt: null });
});

test("saving unchanged text keeps the acknowledgement", async () => {
  const alert = await insertAlert(server);
  await acknowledgeAlert(alert);

  const { body } = await editAlert(alert, { text: alert.text });

  expect(body.acknowledgedAt).toBe(START_TIME);
});

test("a parent cannot acknowledge text that changed after they read it", async () => {
  const alert = await insertAlert(server);
  await editAlert(alert, { text: "Something else" });

  await acknowledgeAlert(alert, { version: alert.version }).expect(409);

  expect((await getAlert("parent", alert)).acknowledgedAt).toBeNull();
});

test("plain SQL as a parent cannot move their receipt to another alert", async () => {
  await insertAlert(server);
  const otherAlert = await insertAlert(server, { parentKeys: ["secondParent"] });

  const attempt = server.runAs("parent", () =>
    db.update(alertRecipients).set({ alertId: otherAlert.id }),
  );

  await expect(attempt).rejects.toMatchObject({ cause: { code: "42501" } });
});

test("plain SQL as a parent cannot withdraw an acknowledgement", async () => {
  const alert = await insertAlert(server);
  await acknowledgeAlert(alert);

  await server.runAs("parent", () =>
    db.execute(sql`update alert_recipients set acknowledged_at = null`),
  );

  expect((await getAlert("counsellor", alert)).acknowledgedAt).toBe(START_TIME);
});

describe("a retry of a sent alert", () => {
  let id;

  beforeEach(async () => {
    id = (await sendAlert().expect(201)).body.id;
  });

  test.each([{ text: "Read weekly." }, { kind: "warning" }])(
    "with %j answers 409",
    async (changes) => {
      await sendAlert({ id, ...changes }).expect(409);
    },
  );

  test("with fewer recipients answers 409", async () => {
    await sendAlert({ id, recipientIds: [server.ids.parent] }).expect(409);
  });

  test("does not show its new text to a parent whom it leaves out", async () => {
    await sendAlert({ id, text: "For one parent only.", recipientIds: [server.ids.parent] });

    expect((await getAlert("secondParent", { id })).text).toBe("Read daily.");
  });
});
