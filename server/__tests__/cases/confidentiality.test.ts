import { setUpTestServer, START_TIME } from "../support/test-server";

const MARKER = "zanzibarmarker";

const server = setUpTestServer({ resetEachTest: false });
let caseId, readPaths;

beforeAll(async () => {
  const { student: studentId, teacher: assigneeId, class10B: classId } = server.ids;
  const counsellor = server.createClientAs("counsellor");
  const createRecord = async (path, fields) =>
    (await counsellor.post(path).send(fields).expect(201)).body.id;

  caseId = await createRecord("/cases", { studentId });
  const reportId = await createRecord(`/cases/${caseId}/reports`, { title: MARKER, body: MARKER });
  await counsellor.post(`/reports/${reportId}/finalise`).expect(200);
  const recordIds = [
    studentId,
    classId,
    caseId,
    reportId,
    await createRecord(`/cases/${caseId}/meetings`, {
      at: START_TIME,
      topic: MARKER,
      notes: MARKER,
    }),
    await createRecord(`/cases/${caseId}/action-items`, { text: "Call home", assigneeId }),
    await createRecord("/tasks", { studentId, caseId, title: "Keep a sleep diary", detail: "" }),
    await createRecord("/alerts", { studentId, caseId, kind: "warning", text: "Missed lessons" }),
  ];
  // A write that the database refuses, whose error holds the statement's parameters.
  await counsellor
    .post("/meetings")
    .send({ studentId: classId, at: START_TIME, notes: MARKER })
    .expect(403);

  const { paths } = (await server.createClient().get("/openapi.json")).body;
  const pathPatterns = Object.keys(paths).filter((pattern) => paths[pattern].get);
  readPaths = new Set(
    pathPatterns.flatMap((pattern) => recordIds.map((id) => pattern.replace(/{\w+}/g, id))),
  );
});

/** Calls every GET endpoint with every record's id, and lists the paths that answer with a match. */
async function listPathsRevealing(castKey, pattern) {
  const client = server.createClientAs(castKey);
  const paths = [];
  for (const path of readPaths) {
    if (pattern.test((await client.get(path)).text)) paths.push(path);
  }
  return paths;
}

test("a counsellor of the school receives the marker", async () => {
  expect(await listPathsRevealing("secondCounsellor", new RegExp(MARKER))).toContain(
    `/cases/${caseId}`,
  );
});

test.each(["student", "parent", "teacher", "otherSchoolCounsellor"])(
  "no reply to the %s holds the marker or the case's id",
  async (castKey) => {
    expect(await listPathsRevealing(castKey, new RegExp(`${MARKER}|${caseId}`))).toEqual([]);
  },
);

test("no log line holds the marker", () => {
  expect(server.logLines).not.toEqual([]);
  expect(server.logLines.filter((line) => line.includes(MARKER))).toEqual([]);
});
