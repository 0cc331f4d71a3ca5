import { collectStatuses } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer({
  overrideDependencies: ({ dependencies }) => ({
    settings: { ...dependencies.settings, TRUST_PROXY: 1 },
  }),
});

const sendUnknownCode = (forwardedFor) =>
  server
    .createClient()
    .post("/auth/code")
    .set({ "X-Forwarded-For": forwardedFor, "X-Forwarded-Proto": "https" })
    .send({ privacyCode: "UNKNOWN01", channel: "email" });

describe("after one client behind the proxy is throttled", () => {
  beforeEach(() => collectStatuses(60, () => sendUnknownCode("192.0.2.1")));

  test("another client is not", async () => {
    await sendUnknownCode("192.0.2.2").expect(404);
  });

  test("an address that the client adds to the header is ignored", async () => {
    await sendUnknownCode("192.0.2.2, 192.0.2.1").expect(429);
  });
});

test("a request that reached the proxy unencrypted is refused", async () => {
  const response = await server
    .createClientAs("student")
    .get("/me")
    .set("X-Forwarded-Proto", "http");

  expect(response).toMatchObject({ status: 400, body: { code: "https_required" } });
});

describe("after an IPv6 client is throttled", () => {
  beforeEach(() => collectStatuses(60, () => sendUnknownCode("2001:db8::1")));

  test.each([
    ["the same /64 network", "2001:db8:0:0:a:b:c:d", 429],
    ["another network", "2001:db8:0:1::1", 404],
  ])("an address in %s (%s) answers %i", async (_, address, status) => {
    await sendUnknownCode(address).expect(status);
  });
});
