import { CAST } from "../../../dev/demo/cast";
import { setUpTestServer } from "../support/test-server";
import { collectStatuses, createSignInSteps } from "./sign-in-steps";

const server = setUpTestServer();
const { requestCode, submitOtp, submitWrongOtp, getOtp, signIn } = createSignInSteps(server);

test("the right code returns a token, the role and the locale", async () => {
  expect((await signIn(CAST.parent)).body).toMatchObject({
    token: expect.any(String),
    role: "parent",
    locale: "en",
  });
});

test.each([
  [299, 200],
  [300, 401],
])("a code that is %i seconds old answers %i", async (seconds, status) => {
  await requestCode();
  server.clock.advanceTime({ seconds });

  expect((await submitOtp(getOtp())).status).toBe(status);
});

test("a code works once, even when submitted twice at the same time", async () => {
  await requestCode();

  const responses = await Promise.all([submitOtp(getOtp()), submitOtp(getOtp())]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

test("a resend voids the earlier code", async () => {
  await requestCode();
  const firstOtp = getOtp();
  await requestCode();

  expect((await submitOtp(firstOtp)).status).toBe(401);
});

test("the fifth wrong try answers 423", async () => {
  await requestCode();

  expect(await collectStatuses(5, submitWrongOtp)).toEqual([401, 401, 401, 401, 423]);
});

test("parallel wrong tries are counted one by one", async () => {
  await requestCode();

  const responses = await Promise.all(Array.from({ length: 12 }, submitWrongOtp));

  expect(responses.filter((response) => response.status === 401)).toHaveLength(4);
});

test("a resend does not reset the count of wrong tries", async () => {
  await requestCode();
  await collectStatuses(4, submitWrongOtp);
  await requestCode();

  expect((await submitWrongOtp()).status).toBe(423);
});

test("a lock refuses both calls and reports the time left", async () => {
  await requestCode();
  await collectStatuses(5, submitWrongOtp);
  server.clock.advanceTime({ minutes: 1 });

  const expected = { status: 423, body: { retryAfterSeconds: 14 * 60 } };
  expect(await submitOtp(getOtp())).toMatchObject(expected);
  expect(await requestCode()).toMatchObject(expected);
});

test("a lock is reported even for a channel with no contact", async () => {
  await collectStatuses(5, () => submitOtp("000000", CAST.classmate));

  await requestCode(CAST.classmate, "sms").expect(423);
});

test("a lock ends after 15 minutes", async () => {
  await collectStatuses(5, submitWrongOtp);
  server.clock.advanceTime({ minutes: 15 });

  expect((await signIn()).status).toBe(200);
});

test("a successful sign-in resets both counts", async () => {
  await collectStatuses(2, requestCode);
  await collectStatuses(4, submitWrongOtp);
  await signIn();

  expect((await requestCode()).status).toBe(200);
  expect((await submitWrongOtp()).status).toBe(401);
});

test("no secret is stored or logged in clear text", async () => {
  const { body } = await signIn();
  await requestCode();

  const { rows } = await server.ownerDb.$client.query(
    "select to_json(users) as users, to_json(sessions) as sessions, otp_hash from users join sessions on user_id = users.id left join sign_in_states using (user_id)",
  );
  const storedText = JSON.stringify([rows, server.logLines]);
  for (const secret of [CAST.student.privacyCode, body.token, `"${getOtp()}"`]) {
    expect(storedText).not.toContain(secret);
  }
});
