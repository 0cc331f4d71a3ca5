import { CAST } from "../../../dev/demo/cast";
import { createSession } from "../../src/features/auth/sessions";
import { collectStatuses } from "../auth/sign-in-steps";
import { insertImportedReport } from "../support/fixtures";
import { createEveryRecord, createOwnContext } from "../support/sample-contexts";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });

beforeAll(async () => createEveryRecord(await createOwnContext(server)));

async function exportData(castKey) {
  const { body } = await server.createClientAs(castKey).get("/account/export");
  return JSON.parse(Buffer.from(body.base64, "base64").toString());
}

test.each([
  [
    "student",
    ["results", "riskSnapshots", "reports", "tasks", "savedCareers", "careerPreferences"],
  ],
  ["parent", ["children", "alerts", "surveyAnswers"]],
  ["teacher", ["classes"]],
])(
  "a %s's export has their contacts and each kind of record that they see",
  async (castKey, listNames) => {
    const data = await exportData(castKey);

    const nonEmptyListNames = Object.keys(data).filter(
      (name) => Array.isArray(data[name]) && data[name].length > 0,
    );
    expect(nonEmptyListNames).toEqual(["devices", "meetingRequests", ...listNames]);
    expect(data.contacts).toEqual({ email: CAST[castKey].email, phone: CAST[castKey].phone });
  },
);

test("a student's export does not reveal their case", async () => {
  const { body } = await server.createClientAs("counsellor").get("/cases");

  expect(JSON.stringify(await exportData("student"))).not.toMatch(
    new RegExp(body.items.map(({ id }) => id).join("|")),
  );
});

test("signing out a device ends only that session", async () => {
  const parent = server.createClientAs("otherParent");
  await createSession(
    server.ownerDb,
    { id: server.ids.otherParent, role: "parent" },
    server.clock.getTime(),
    "Tablet",
  );
  const tablet = (await parent.get("/account/sessions")).body.items.find(
    (device) => device.deviceName === "Tablet",
  );

  await parent.delete(`/account/sessions/${tablet.id}`);

  expect((await parent.get("/account/sessions")).body.items).toMatchObject([{ isCurrent: true }]);
});

test("after 20 exports in a minute, every kind of export answers 429", async () => {
  const counsellor = server.createClientAs("secondCounsellor");
  const report = await insertImportedReport(server, "student");
  expect(await collectStatuses(20, () => counsellor.get("/account/export"))).not.toContain(429);

  await counsellor.get("/account/export").expect(429);
  await counsellor.get(`/reports/${report.id}/pdf`).expect(429);
  await counsellor.get("/exports/meeting-log?from=2027-01-01&to=2027-01-07").expect(429);
});
