import { CAST } from "../../../dev/demo/cast";
import { createSession } from "../../src/features/auth/sessions";
import { remindSchoolsJob } from "../../src/features/privacy/deletion-notice.jobs";
import { cancelDeletion, listDeletions } from "../../src/operations/deletions";
import { createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
const { requestCode, signIn } = createSignInSteps(server);

const requestDeletion = () => server.createClientAs("parent").post("/account/deletion");

test("a request is pending and due in 30 days", async () => {
  expect((await requestDeletion()).body).toEqual({
    deletionStatus: "pending",
    dueDate: "2027-02-06",
  });
});

test("a request ends the sessions on other devices for good", async () => {
  const { token } = await createSession(
    server.ownerDb,
    { id: server.ids.parent, role: "parent" },
    server.clock.getTime(),
  );

  await requestDeletion();
  await cancelDeletion(server.ownerDb, "parent");

  expect((await server.createClient().get("/me").auth(token, { type: "bearer" })).status).toBe(401);
});

test("sign-in says that deletion is pending", async () => {
  await requestDeletion();

  expect(await requestCode(CAST.parent)).toMatchObject({
    status: 403,
    body: { code: "deletion_pending" },
  });
});

test("the school gets an e-mail with the due date and no name", async () => {
  await requestDeletion();

  await server.runDueJobs();

  expect(server.inbox.messages).toMatchObject([
    { to: "office.riverside@example.org", text: expect.stringContaining("2027-02-06") },
  ]);
  expect(server.inbox.messages[0].text).not.toContain("Sevgi");
});

test.each([
  [22, 0],
  [23, 1],
])("after %i days the daily job sends %i reminders", async (days, reminderCount) => {
  await requestDeletion();
  await server.runDueJobs();
  server.clock.advanceTime({ days });

  await remindSchoolsJob.runJob({}, server.dependencies);
  await server.runDueJobs();

  expect(
    server.inbox.messages.filter((message) => message.subject.startsWith("Reminder")),
  ).toHaveLength(reminderCount);
});

test("pending requests are listed with the days left", async () => {
  await requestDeletion();
  server.clock.advanceTime({ days: 10 });

  expect(await listDeletions(server.ownerDb, server.clock.getTime())).toMatchObject([
    { personId: "parent", schoolId: "riverside", daysLeft: 20 },
  ]);
});

test("a cancelled request lets the user sign in again", async () => {
  await requestDeletion();

  await cancelDeletion(server.ownerDb, "parent");

  expect((await signIn(CAST.parent)).status).toBe(200);
});
