import { readSheet } from "read-excel-file/node";

import { users } from "../../src/db/schema/people";
import { insertCase, insertMeeting } from "../support/case-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();
let counsellor;

beforeEach(() => {
  counsellor = server.createClientAs("counsellor");
});

const createMeeting = (fields) =>
  counsellor.post("/meetings").send({ studentId: server.ids.student, at: START_TIME, ...fields });

test("a drop-in needs no case and joins the student's history", async () => {
  const { body: meeting } = await createMeeting({ notes: "Tired." }).expect(201);

  const { body: profile } = await counsellor.get(`/students/${server.ids.student}`);
  const { body: history } = await counsellor.get(`/students/${server.ids.student}/meetings`);

  expect(profile.cases).toMatchObject({ cases: [], latestMeetings: [{ id: meeting.id }] });
  expect(history.items).toMatchObject([{ id: meeting.id, caseId: null, className: "10-B" }]);
});

test("a meeting cannot join another student's case", async () => {
  const otherCase = await insertCase(server, "classmate");

  await createMeeting({ caseId: otherCase.id }).expect(403);
});

test("an edit keeps the fields that it does not name", async () => {
  const fields = { topic: "Sleep", durationMinutes: 20, attendees: ["student", "parent"] };
  const { id } = (await createMeeting(fields)).body;

  const { body } = await counsellor.patch(`/meetings/${id}`).send({ notes: "Better." }).expect(200);

  expect(body).toMatchObject({ ...fields, at: START_TIME, notes: "Better." });
});

test.each([{ at: "0001-01-01T00:00:00Z" }, { durationMinutes: 0 }, { attendees: ["uncle"] }])(
  "%j answers 422",
  async (fields) => {
    await createMeeting(fields).expect(422);
  },
);

describe("the meeting log", () => {
  const requestLog = (from = "2027-01-04", to = "2027-01-08") =>
    counsellor.get("/exports/meeting-log").query({ from, to });

  async function readLogRows() {
    const { body } = await requestLog().expect(200);
    return readSheet(Buffer.from(body.base64, "base64"));
  }

  test("has a row for each meeting, in the school's time and without notes", async () => {
    await createMeeting({
      notes: "Private.",
      topic: "Sleep",
      durationMinutes: 20,
      attendees: ["parent", "student"],
    });

    expect(await readLogRows()).toEqual([
      ["Student", "Date", "Start", "Length (minutes)", "Topic", "Who attended"],
      ["Defne Aydın", new Date("2027-01-07"), "12:00", 20, "Sleep", "Student, Parent"],
    ]);
  });

  test("covers the first and the last day whole, in the school's time zone", async () => {
    for (const time of ["03T23:59", "04T00:00", "08T23:58", "09T00:01"]) {
      await createMeeting({ at: `2027-01-${time}:00+03:00` });
    }

    const [, ...rows] = await readLogRows();

    expect(rows.map(([, , start]) => start)).toEqual(["00:00", "23:58"]);
  });

  test("leaves out a colleague's meetings", async () => {
    await insertMeeting(server, await insertCase(server, "student", "secondCounsellor"));

    expect(await readLogRows()).toHaveLength(1);
  });

  test("keeps a name that starts with = as text", async () => {
    const displayName = '=SUM(1,2)&"<b>"';
    await server.updateRow(users, server.ids.student, { displayName });
    await createMeeting({});

    const [, [studentCell]] = await readLogRows();

    expect(studentCell).toBe(displayName);
  });

  test.each([
    ["2027-01-08", "2027-01-04"],
    ["2025-01-01", "2027-01-01"],
  ])("refuses the range %s to %s", async (from, to) => {
    await requestLog(from, to).expect(422);
  });
});
