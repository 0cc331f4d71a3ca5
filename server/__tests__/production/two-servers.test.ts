import supertest from "supertest";

import { CAST } from "../../../dev/demo/cast";
import { startServerProcess } from "../../../dev/server-process";
import { waitUntil } from "../../../dev/wait-until";
import { enqueueNotices } from "../../src/features/notices/notices.jobs";
import { countJobs } from "../../src/jobs/count-jobs";
import { createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";

let first, second;

// Registered first, so that both processes disconnect before the database is dropped.
afterAll(() => Promise.all([first?.stop(), second?.stop()]));

const server = setUpTestServer();

async function startInstance() {
  const { url, stop } = await startServerProcess(server.environment);
  const createClient = () => supertest(url);
  return { stop, createClient, ...createSignInSteps({ createClient, inbox: server.inbox }) };
}

beforeAll(async () => {
  [first, second] = await Promise.all([startInstance(), startInstance()]);
});

async function sendToBothInParallel(countPerServer, sendRequest) {
  const responses = await Promise.all(
    [first, second].flatMap((instance) =>
      Array.from({ length: countPerServer }, () => sendRequest(instance)),
    ),
  );
  return responses.map((response) => response.status).sort();
}

test("a one-time code from one server is good once across both", async () => {
  await first.requestCode();

  expect(await sendToBothInParallel(1, ({ submitOtp, getOtp }) => submitOtp(getOtp()))).toEqual([
    200, 401,
  ]);
});

test("wrong tries on both servers count towards one lock", async () => {
  await first.requestCode();

  expect(await sendToBothInParallel(3, ({ submitWrongOtp }) => submitWrongOtp())).toEqual([
    401, 401, 401, 401, 423, 423,
  ]);
});

test("sends on both servers count towards one limit", async () => {
  expect(await sendToBothInParallel(2, ({ requestCode }) => requestCode())).toEqual([
    200, 200, 200, 429,
  ]);
});

test("signing out on one server ends the session on the other", async () => {
  const headers = { Authorization: `Bearer ${(await first.signIn()).body.token}` };
  await first.createClient().get("/me").set(headers).expect(200);

  await second.createClient().post("/auth/sign-out").set(headers).expect(204);

  await first.createClient().get("/me").set(headers).expect(401);
});

test("each queued notice is sent once", async () => {
  const recipientIds = Object.keys(CAST).map((castKey) => server.ids[castKey]);
  await server.runAs("counsellor", () => enqueueNotices(recipientIds));

  await waitUntil(
    "the queue is empty",
    async () => (await countJobs(server.ownerDb)).queuedCount === 0,
  );

  const expectedAddresses = Object.values(CAST).map((member) => member.email);
  expect(server.inbox.messages.map((message) => message.to).sort()).toEqual(
    expectedAddresses.sort(),
  );
});
