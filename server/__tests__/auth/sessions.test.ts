import { CAST } from "../../../dev/demo/cast";
import { schools, users } from "../../src/db/schema/people";
import { setUpTestServer } from "../support/test-server";
import { createSignInSteps } from "./sign-in-steps";

const server = setUpTestServer();
const { signIn } = createSignInSteps(server);

test.each([
  ["parent", 30],
  ["teacher", 7],
])("a %s's session lasts %i days", async (castKey, days) => {
  const { body } = await signIn(CAST[castKey]);
  const getMe = () => server.createClient().get("/me").auth(body.token, { type: "bearer" });

  server.clock.advanceTime({ hours: days * 24, seconds: -1 });
  expect((await getMe()).status).toBe(200);
  server.clock.advanceTime({ seconds: 1 });
  expect((await getMe()).status).toBe(401);
});

test("signing out revokes the session", async () => {
  const student = server.createClientAs("student");
  await student.post("/auth/sign-out").expect(204);

  expect((await student.get("/me")).status).toBe(401);
});

test.each([
  ["the school is deactivated", schools, "riverside", { active: false }],
  ["the agreement has ended", schools, "riverside", { agreementEnds: "2027-01-06" }],
  ["the user leaves the roster", users, "student", { active: false }],
  ["deletion is pending", users, "student", { deletionStatus: "pending" }],
])("an existing session stops working when %s", async (_, table, castKey, changes) => {
  await server.updateRow(table, server.ids[castKey], changes);

  expect((await server.createClientAs("student").get("/me")).status).toBe(401);
});

test("a user's chosen language is stored", async () => {
  const student = server.createClientAs("student");
  await student.patch("/me").send({ locale: "tr" });

  expect((await student.get("/me")).body).toMatchObject({
    locale: "tr",
    displayName: "Defne Aydın",
    className: "10-B",
  });
});
