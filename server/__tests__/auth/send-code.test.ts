import { eq } from "drizzle-orm";

import { CAST } from "../../../dev/demo/cast";
import { schools, studentProfiles, users } from "../../src/db/schema/people";
import { rateLimits } from "../../src/db/schema/system";
import { setUpTestServer } from "../support/test-server";
import { collectStatuses, createSignInSteps } from "./sign-in-steps";

const server = setUpTestServer();
const { requestCode, submitOtp, getOtp } = createSignInSteps(server);
const UNKNOWN_MEMBER = { privacyCode: "NOBODY123" };

test("an unknown code answers 404 and sends nothing", async () => {
  const response = await requestCode(UNKNOWN_MEMBER);

  expect(response).toMatchObject({ status: 404, body: { reason: "code not recognised" } });
  expect(server.inbox.messages).toEqual([]);
});

test("a person who left the roster is not recognised", async () => {
  await server.updateRow(users, server.ids.student, { active: false });

  expect((await requestCode()).status).toBe(404);
});

test.each(["hill-stud 1", " HİLLSTUD1 ", "hıllstud1"])(
  "the code %p is read as HILLSTUD1",
  async (privacyCode) => {
    expect((await requestCode({ privacyCode })).status).toBe(200);
  },
);

test("an inactive school answers 403", async () => {
  const response = await requestCode(CAST.inactiveSchoolStudent);

  expect(response).toMatchObject({ status: 403, body: { reason: "school not active" } });
});

test.each([
  ["2027-01-07T23:59:00+03:00", 200],
  ["2027-01-08T00:01:00+03:00", 403],
])("with an agreement that ends on 7 January, a request at %s answers %i", async (time, status) => {
  await server.updateRow(schools, server.ids.riverside, { agreementEnds: "2027-01-07" });
  server.clock.setTime(time);

  expect((await requestCode()).status).toBe(status);
});

test.each([
  [2013, 200],
  [2014, 403],
  [null, 403],
])("in 2027 a student with birth year %p gets %i", async (birthYear, status) => {
  await server.ownerDb
    .update(studentProfiles)
    .set({ birthYear })
    .where(eq(studentProfiles.userId, server.ids.student));

  expect((await requestCode()).status).toBe(status);
});

test("an SMS arrives in the user's language with Turkish letters intact", async () => {
  await server.updateRow(users, server.ids.student, { locale: "tr" });

  await requestCode(CAST.student, "sms");

  expect(server.inbox.messages).toEqual([
    { channel: "sms", to: CAST.student.phone, text: expect.stringContaining("paylaşmayın") },
  ]);
});

test("a channel with no contact answers 422", async () => {
  expect(await requestCode(CAST.sibling, "sms")).toMatchObject({
    status: 422,
    body: { code: "no_contact" },
  });
});

test("the third resend answers 429 with Retry-After", async () => {
  await collectStatuses(3, requestCode);
  server.clock.advanceTime({ minutes: 4 });

  expect(await requestCode()).toMatchObject({ status: 429, headers: { "retry-after": "360" } });
});

test("sending is allowed again after ten minutes", async () => {
  await collectStatuses(3, requestCode);
  server.clock.advanceTime({ minutes: 10 });

  expect((await requestCode()).status).toBe(200);
});

test("parallel requests send only three codes", async () => {
  await Promise.all(Array.from({ length: 8 }, () => requestCode()));

  expect(server.inbox.messages).toHaveLength(3);
});

test.each(["email", "sms"])(
  "a failed send by %s answers 503 and does not count",
  async (channel) => {
    server.inbox.isUnavailable = true;
    expect(await collectStatuses(4, () => requestCode(CAST.student, channel))).toEqual([
      503, 503, 503, 503,
    ]);

    server.inbox.isUnavailable = false;
    expect(await collectStatuses(3, requestCode)).toEqual([200, 200, 200]);
  },
);

test("a failed resend leaves the earlier code valid", async () => {
  await requestCode();
  server.inbox.isUnavailable = true;
  await requestCode();

  expect((await submitOtp(getOtp())).status).toBe(200);
});

test("unknown codes are throttled without refusing a known code from the same address", async () => {
  const statuses = await collectStatuses(61, () => requestCode(UNKNOWN_MEMBER));

  expect(statuses.slice(-2)).toEqual([404, 429]);
  expect((await requestCode()).status).toBe(200);
});

test("after 1,000 unknown codes in a minute the address cannot tell known codes from unknown", async () => {
  await requestCode(UNKNOWN_MEMBER);
  await server.ownerDb.update(rateLimits).set({ points: 1_001 });

  expect((await requestCode()).status).toBe(429);
});
