import { CAST } from "../../../dev/demo/cast";
import { users } from "../../src/db/schema/people";
import { collectStatuses, createSignInSteps } from "../auth/sign-in-steps";
import { setUpTestServer } from "../support/test-server";
import { createPlatformClient } from "./platform-client";

const server = setUpTestServer();
const { requestCode, submitOtp, submitWrongOtp, getOtp, signIn } = createSignInSteps(server);

const callPlatform = (method, path, body) =>
  createPlatformClient(server)[method](`/platform${path}`).send(body);
const getMeAs = (castKey) => server.createClientAs(castKey).get("/me");

describe("a reissued code", () => {
  async function reissueStudentCode() {
    const { body } = await callPlatform("post", "/codes", { personIds: ["student"] }).expect(200);
    return { ...CAST.student, privacyCode: body.issuedCodes[0].privacyCode };
  }

  test("signs in the person that it was issued to", async () => {
    const { body } = await callPlatform("post", "/codes", { personIds: ["teacher", "parent"] });

    const roles = [];
    for (const { personId, privacyCode } of body.issuedCodes) {
      roles.push((await signIn({ ...CAST[personId], privacyCode })).body.role);
    }

    expect(roles).toEqual(["parent", "teacher"]);
  });

  test("replaces the old code", async () => {
    await reissueStudentCode();

    await requestCode(CAST.student).expect(404);
  });

  test("is not undone by a roster that still lists the old code", async () => {
    const { displayName, privacyCode } = CAST.student;
    const person = { person_id: "student", school_id: "riverside", role: "student" };
    const people = [{ ...person, display_name: displayName, privacy_code: privacyCode }];
    await reissueStudentCode();

    await callPlatform("post", "/records", { records: { people } }).expect(200);

    await requestCode(CAST.student).expect(404);
  });

  test("ends the person's sessions", async () => {
    await reissueStudentCode();

    await getMeAs("student").expect(401);
  });

  test("voids a one-time code that was sent earlier", async () => {
    await requestCode();

    await submitOtp(getOtp(), await reissueStudentCode()).expect(401);
  });

  test("is issued to nobody if one id is unknown", async () => {
    await callPlatform("post", "/codes", { personIds: ["student", "nobody"] }).expect(422);

    await requestCode(CAST.student).expect(200);
  });

  test("is refused for a deleted person, whose old hash is the tombstone", async () => {
    await server.updateRow(users, server.ids.parent, { deletionStatus: "done" });

    await callPlatform("post", "/codes", { personIds: ["parent"] }).expect(422);
  });
});

describe("a school's agreement", () => {
  test.each([
    [{ active: false }, 401],
    [{ agreementEnds: "2027-01-06" }, 401],
    [{ agreementEnds: "2027-01-07" }, 200],
  ])("changed to %j makes the next request answer %i", async (changes, status) => {
    await callPlatform("patch", "/schools/riverside/agreement", changes).expect(200);

    await getMeAs("student").expect(status);
    await getMeAs("otherSchoolStudent").expect(200);
  });

  test("keeps the field that a change leaves out", async () => {
    const { body } = await callPlatform("patch", "/schools/oldMill/agreement", { active: true });

    expect(body).toEqual({ active: true, agreementEnds: "2099-12-31" });
  });

  test("refuses an empty change", async () => {
    await callPlatform("patch", "/schools/riverside/agreement", {}).expect(422);
  });
});

describe("a blocked parent link", () => {
  const getRisk = (parentKey, studentKey) =>
    server.createClientAs(parentKey).get(`/students/${server.ids[studentKey]}/risk`);

  beforeEach(() => callPlatform("put", "/parent-links/parent/student/block").expect(204));

  test("hides only that child, from only that parent", async () => {
    await getRisk("parent", "student").expect(403);
    await getRisk("parent", "sibling").expect(200);
    await getRisk("secondParent", "student").expect(200);
  });

  test("survives a push of the link", async () => {
    const records = { parent_links: [{ parent_id: "parent", student_id: "student" }] };
    await callPlatform("post", "/records", { records }).expect(200);

    await getRisk("parent", "student").expect(403);
  });

  test("can be unblocked", async () => {
    await callPlatform("delete", "/parent-links/parent/student/block").expect(204);

    await getRisk("parent", "student").expect(200);
  });
});

describe("a deletion request", () => {
  beforeEach(() => server.createClientAs("parent").post("/account/deletion").expect(200));

  test("is listed with its due date", async () => {
    const { body } = await callPlatform("get", "/deletions");

    expect(body.items).toMatchObject([
      { personId: "parent", schoolId: "riverside", dueDate: "2027-02-06" },
    ]);
  });

  test("once completed, leaves no account", async () => {
    await callPlatform("post", "/deletions/parent/complete").expect(204);

    await requestCode(CAST.parent).expect(404);
  });

  test("once cancelled, lets the person sign in", async () => {
    await callPlatform("post", "/deletions/parent/cancel").expect(204);

    expect((await signIn(CAST.parent)).status).toBe(200);
  });
});

test("unlocking lets a locked user sign in at once", async () => {
  await requestCode();
  expect(await collectStatuses(5, submitWrongOtp)).toContain(423);

  await callPlatform("post", "/users/student/unlock").expect(204);

  expect((await signIn()).status).toBe(200);
});

test("signing out ends every session of that user only", async () => {
  await signIn();

  await callPlatform("post", "/users/student/sign-out").expect(200, { endedSessionCount: 2 });

  await getMeAs("student").expect(401);
  await getMeAs("parent").expect(200);
});

test.each([
  ["post", "/users/nobody/unlock", undefined],
  ["post", "/users/nobody/sign-out", undefined],
  ["post", "/deletions/nobody/complete", undefined],
  ["put", "/parent-links/parent/nobody/block", undefined],
  ["patch", "/schools/nobody/agreement", { active: true }],
])("%s %s answers 422 and names the unknown id", async (method, path, body) => {
  expect(await callPlatform(method, path, body)).toMatchObject({
    status: 422,
    body: { code: "operation_refused", reason: expect.stringContaining('"nobody"') },
  });
});
