import { auditEvents } from "../../src/db/schema/audit";
import { listAuditEvents } from "../../src/operations/audit-log";
import { createSignInSteps } from "../auth/sign-in-steps";
import { insertImportedReport } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
const { signIn, submitWrongOtp } = createSignInSteps(server);

const listStudentEvents = () => listAuditEvents(server.ownerDb, "student");
const openProfile = (castKey) =>
  server.createClientAs(castKey).get(`/students/${server.ids.student}`);

test("sign-ins and refused sign-ins are logged", async () => {
  await submitWrongOtp();
  await signIn();

  expect(await listStudentEvents()).toMatchObject([
    { kind: "sign_in" },
    { kind: "sign_in_refused", detail: "wrong_otp" },
  ]);
});

test("staff opening a profile is logged, and a parent doing so is not", async () => {
  await openProfile("teacher");
  await openProfile("parent");

  expect(await listStudentEvents()).toMatchObject([{ kind: "profile_opened", actorId: "teacher" }]);
});

test("a refused request is logged although its transaction rolls back", async () => {
  await openProfile("otherParent");

  expect(await listStudentEvents()).toMatchObject([
    { kind: "request_refused", actorId: "otherParent", detail: "GET /students/:id" },
  ]);
});

test("a refused request for one of a student's records is listed for that student", async () => {
  const report = await insertImportedReport(server, "student");

  await server.createClientAs("otherParent").get(`/reports/${report.id}`);

  expect(await listStudentEvents()).toMatchObject([
    { kind: "request_refused", detail: "GET /reports/:id" },
  ]);
});

test("not even the owner can change an entry", async () => {
  await expect(server.ownerDb.update(auditEvents).set({ detail: "changed" })).rejects.toMatchObject(
    { cause: { message: "audit_events is append-only" } },
  );
});
