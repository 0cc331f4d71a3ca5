import { waitUntil } from "../../../dev/wait-until";
import { enqueueNotices } from "../../src/features/notices/notices.jobs";
import { recoverJobs } from "../../src/jobs/recovery";
import { users } from "../../src/db/schema/people";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

beforeEach(() => server.runAs("counsellor", () => enqueueNotices([server.ids.parent])));

afterEach(() =>
  server.ownerDb.execute("select graphile_worker.force_unlock_workers('{other-worker}')"),
);

// No public function backdates a lock.
const lockJobSince = (interval) =>
  server.ownerDb.$client.query(
    "update graphile_worker._private_jobs set locked_by = 'other-worker', locked_at = now() - $1::interval",
    [interval],
  );

async function retryJob(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await server.ownerDb.execute(
      "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())",
    );
    await server.runDueJobs();
    await waitForNoLockedJob();
    await recoverJobs(server.ownerDb);
  }
}

const waitForNoLockedJob = () =>
  waitUntil("the job's outcome is stored", async () => {
    const { rowCount } = await server.ownerDb.execute(
      "select from graphile_worker.jobs where locked_at is not null",
    );
    return rowCount === 0;
  });

async function getRetryDelaySeconds() {
  const { rows } = await server.ownerDb.execute(
    "select extract(epoch from run_at - now())::int as seconds from graphile_worker.jobs",
  );
  return rows[0].seconds;
}

test("a dead worker's notice is sent after a minute", async () => {
  await lockJobSince("61 seconds");

  await recoverJobs(server.ownerDb);
  await server.runDueJobs();

  expect(server.inbox.messages).toHaveLength(1);
});

test("a notice that another worker has just started is left to it", async () => {
  await lockJobSince("5 seconds");

  await recoverJobs(server.ownerDb);
  await server.runDueJobs();

  expect(server.inbox.messages).toEqual([]);
});

test("the retry delay stays under a minute during a long mail outage", async () => {
  server.inbox.isUnavailable = true;

  await retryJob(6);

  expect(await getRetryDelaySeconds()).toBeLessThan(60);
});

test("retries to a refused recipient back off", async () => {
  await server.updateRow(users, server.ids.parent, {
    contactChannel: "sms",
    phone: "not-a-number",
  });

  await retryJob(6);

  expect(await getRetryDelaySeconds()).toBeGreaterThan(300);
});
