import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });

const postJson = (path, body) => server.createClient().post(path).type("json").send(body);
const getAsParent = (path) => server.createClientAs("parent").get(path);

test.each([
  ["malformed JSON", 400, () => postJson("/auth/code", "{")],
  ["a missing body", 422, () => server.createClient().post("/auth/code")],
  ["a huge body", 413, () => postJson("/auth/code", { privacyCode: "A".repeat(600_000) })],
  ["deep nesting", 422, () => postJson("/auth/code", "[".repeat(50_000) + "]".repeat(50_000))],
  [
    "a NUL byte",
    422,
    () => postJson("/auth/verify", { privacyCode: "STUDENT01", otp: "123456", deviceName: "a\0b" }),
  ],
  ["a bad uuid", 422, () => getAsParent("/students/42/risk")],
  ["a broken percent escape", 400, () => getAsParent("/students/%E0%A4%A/risk")],
  [
    "a made-up cursor",
    422,
    () => getAsParent(`/students/${server.ids.student}/reports?cursor=abc`),
  ],
  ["an unknown route", 404, () => getAsParent("/nowhere")],
  ["no token", 401, () => server.createClient().get("/me")],
])("%s answers %i with a reason", async (_, status, sendRequest) => {
  expect(await sendRequest()).toMatchObject({
    status,
    body: { code: expect.any(String), reason: expect.any(String) },
  });
});

test("a reason follows Accept-Language", async () => {
  const response = await postJson("/auth/code", { privacyCode: "x", channel: "sms" }).set(
    "Accept-Language",
    "tr-TR",
  );

  expect(response.body.reason).toBe("Gizlilik kodu 8 ile 12 arasında harf ve rakamdan oluşur.");
});
