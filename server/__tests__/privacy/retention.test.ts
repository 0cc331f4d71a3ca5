import { isNotNull } from "drizzle-orm";

import { auditEvents } from "../../src/db/schema/audit";
import { sessions, signInStates } from "../../src/db/schema/auth";
import { removeExpiredRowsJob } from "../../src/features/privacy/retention.jobs";
import { createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
const { signIn, requestCode } = createSignInSteps(server);

test.each([
  [
    "one-time code",
    { minutes: 5 },
    () => server.ownerDb.$count(signInStates, isNotNull(signInStates.otpHash)),
  ],
  ["session", { hours: 30 * 24 }, () => server.ownerDb.$count(sessions)],
  ["log entry", { days: 400 }, () => server.ownerDb.$count(auditEvents)],
])("a %s is removed once it has expired, and not before", async (_, lifetime, countRows) => {
  await signIn();
  await requestCode();
  const initialCount = await countRows();

  server.clock.advanceTime({ ...lifetime, seconds: -1 });
  await removeExpiredRowsJob.runJob({}, server.dependencies);
  expect(await countRows()).toBe(initialCount);

  server.clock.advanceTime({ seconds: 1 });
  await removeExpiredRowsJob.runJob({}, server.dependencies);
  expect(await countRows()).toBe(initialCount - 1);
});
