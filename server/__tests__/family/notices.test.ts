import { randomUUID } from "node:crypto";

import { CAST } from "../../../dev/demo/cast";
import { enrolments, users } from "../../src/db/schema/people";
import { sendAlert } from "../../src/features/alerts/alerts.service";
import { blockParentLink, insertAlert } from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const WARNING = { kind: "warning", title: "Missed lessons", text: "Defne was absent four times." };

const sendWarning = (body) =>
  server
    .createClientAs("counsellor")
    .post("/alerts")
    .send({ ...WARNING, studentId: server.ids.student, recipientIds: [server.ids.parent], ...body })
    .expect(201);

async function deliverNotices() {
  await server.runDueJobs();
  return server.inbox.messages.map((message) => message.to).sort();
}

const skipRetryBackoff = () =>
  server.ownerDb.$client.query(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
  );

test("the notice of a warning says only that a message is waiting", async () => {
  await sendWarning();

  await deliverNotices();

  expect(server.inbox.messages).toEqual([
    {
      channel: "email",
      to: CAST.parent.email,
      subject: "A message is waiting in Waymark",
      text: "A message is waiting for you in Waymark. Open the app to read it.",
    },
  ]);
});

test("a notice uses the recipient's channel and language", async () => {
  await server.updateRow(users, server.ids.parent, { contactChannel: "sms", locale: "tr" });
  await sendWarning();

  await deliverNotices();

  expect(server.inbox.messages).toMatchObject([
    { to: CAST.parent.phone, text: expect.stringContaining("sizi bekleyen bir mesaj") },
  ]);
});

test("a recommendation sends no notice", async () => {
  await sendWarning({ kind: "recommendation" });

  expect(await deliverNotices()).toEqual([]);
});

test("a double tap sends one notice", async () => {
  const id = randomUUID();

  await Promise.all([sendWarning({ id }), sendWarning({ id })]);

  expect(await deliverNotices()).toEqual([CAST.parent.email]);
});

test("a warning to a class sends one notice to a parent of two of its students", async () => {
  const { class10B: classId, sibling: userId, riverside: schoolId } = server.ids;
  await server.insertRow(enrolments, { classId, userId, schoolId });

  await server.createClientAs("counsellor").post(`/classes/${classId}/alerts`).send(WARNING);

  expect(await deliverNotices()).toEqual([CAST.secondParent.email, CAST.parent.email]);
});

test("a notice is rolled back with its alert", async () => {
  const attempt = server.runAs("counsellor", async (actor) => {
    await sendAlert(actor, { ...WARNING, studentId: server.ids.student }, server.clock.getTime());
    throw new Error("failure after the send");
  });
  await expect(attempt).rejects.toThrow("failure after the send");

  expect(await deliverNotices()).toEqual([]);
});

test("a notice is retried while the mail server is down", async () => {
  server.inbox.isUnavailable = true;
  await sendWarning();
  expect(await deliverNotices()).toEqual([]);

  server.inbox.isUnavailable = false;
  await skipRetryBackoff();

  expect(await deliverNotices()).toEqual([CAST.parent.email]);
});

test.each([
  { kind: "warning", changes: { text: "New text" }, noticeCount: 1 },
  { kind: "warning", changes: { text: "Old text" }, noticeCount: 0 },
  { kind: "warning", changes: { kind: "recommendation" }, noticeCount: 0 },
  { kind: "recommendation", changes: { kind: "warning" }, noticeCount: 1 },
  { kind: "recommendation", changes: { text: "New text" }, noticeCount: 0 },
])(
  "editing a $kind with $changes sends $noticeCount notices",
  async ({ kind, changes, noticeCount }) => {
    const alert = await insertAlert(server, { kind, text: "Old text" });

    await server
      .createClientAs("counsellor")
      .patch(`/alerts/${alert.id}`)
      .send(changes)
      .expect(200);

    expect(await deliverNotices()).toHaveLength(noticeCount);
  },
);

test("an edited warning sends no notice to a recipient whose link is now blocked", async () => {
  const alert = await insertAlert(server, { parentKeys: ["parent", "secondParent"] });
  await blockParentLink(server, "secondParent");

  await server.createClientAs("counsellor").patch(`/alerts/${alert.id}`).send({ text: "New text" });

  expect(await deliverNotices()).toEqual([CAST.parent.email]);
});
