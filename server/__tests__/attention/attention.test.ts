import { schools, users } from "../../src/db/schema/people";
import { insertRequest } from "../requests/request-fixtures";
import { insertSnapshot, insertTestResult } from "../support/fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();

const getAttention = (castKey, query = {}) =>
  server.createClientAs(castKey).get("/attention").query(query);

const listItems = async (castKey = "counsellor", query = {}) =>
  (await getAttention(castKey, query).expect(200)).body.items;

const listNames = async (castKey, query) =>
  (await listItems(castKey, query)).map((item) => item.displayName);

const logMeeting = (castKey, at) =>
  server
    .createClientAs("counsellor")
    .post("/meetings")
    .send({ studentId: server.ids[castKey], at })
    .expect(201);

async function insertHistory(previous, current) {
  await insertSnapshot(server, "student", { date: "2026-11-18", ...previous });
  await insertSnapshot(server, "student", current);
}

describe("reasons", () => {
  test.each([
    [{ attendance: 89.96 }, ["Attendance 89.9%"]],
    [{ attendance: 50, gradeAvg: 85, importedSelAvg: 70 }, ["Attendance 50%"]],
    [{ attendance: 100, gradeAvg: 49 }, ["Grades under pass mark"]],
    [{ importedIndex: 34 }, ["Medium risk"]],
    [{ importedIndex: 67 }, ["High risk"]],
  ])("the snapshot %j gives %j", async (snapshot, reasons) => {
    await insertSnapshot(server, "student", snapshot);

    expect(await listItems()).toMatchObject([{ studentId: server.ids.student, reasons }]);
  });

  test.each([
    [{ gradeAvg: 85 }, { gradeAvg: 70 }, ["Grades fell 15"]],
    [{ importedSelAvg: 70 }, { importedSelAvg: 60 }, ["SEL fell 10"]],
    [{ importedIndex: 10 }, { importedIndex: 20 }, ["Index rose 10"]],
  ])("a change from %j to %j gives %j", async (previous, current, reasons) => {
    await insertHistory(previous, current);

    expect(await listItems()).toMatchObject([{ reasons }]);
  });

  test.each([
    [20, 15, "Grades fell 3"],
    [5, 11.4, "Grades fell 0.57"],
  ])("on a scale of %i, a fall of %d percent reads %s", async (gradeScale, fall, reason) => {
    await server.updateRow(schools, server.ids.riverside, { gradeScale });
    await insertHistory({ gradeAvg: 70 + fall }, { gradeAvg: 70 });

    expect(await listItems()).toMatchObject([{ reasons: [reason] }]);
  });

  test("they follow the request's language", async () => {
    await insertSnapshot(server, "student", { attendance: 85.5 });

    const { body } = await getAttention("counsellor").set("Accept-Language", "tr");

    expect(body.items[0].reasons).toEqual(["Devam %85,5"]);
  });
});

describe("membership", () => {
  test("a student with no index is listed for a flag", async () => {
    await insertSnapshot(server, "student", { gradeAvg: 40, importedSelAvg: null });

    expect(await listItems()).toMatchObject([{ index: null, reasons: ["Grades under pass mark"] }]);
  });

  test("never having been seen is not a reason", async () => {
    await insertSnapshot(server, "student");

    expect(await listItems()).toEqual([]);
  });

  test("personality is not a reason", async () => {
    await insertSnapshot(server, "student");
    await insertTestResult(server, "student", {
      scores: { conscientiousness: 0, emotional_stability: 0 },
    });

    expect(await listItems()).toEqual([]);
  });

  test("a student who has left is not listed", async () => {
    await insertSnapshot(server, "student", { attendance: 50 });
    await server.updateRow(users, server.ids.student, { active: false });

    expect(await listItems()).toEqual([]);
  });
});

describe("with three flagged students", () => {
  beforeEach(async () => {
    await insertSnapshot(server, "otherStudent", { attendance: 60, gradeAvg: 40 });
    await insertSnapshot(server, "student", { attendance: 82 });
    await insertSnapshot(server, "classmate", { attendance: 88 });
  });

  test("weightier reasons come first, then the higher index", async () => {
    expect(await listNames("counsellor")).toEqual(["Işıl Yılmaz", "Defne Aydın", "Umut Kara"]);
  });

  test("a recent meeting moves a student down without removing them", async () => {
    await logMeeting("student", "2027-01-04T09:00:00Z");

    expect(await listNames("counsellor")).toEqual(["Işıl Yılmaz", "Umut Kara", "Defne Aydın"]);
  });

  test.each([
    ["2027-01-06T20:59:00Z", 1],
    ["2027-01-06T21:01:00Z", 0],
    ["2027-01-08T09:00:00Z", null],
  ])("a meeting at %s gives daysSinceMeeting %s in the school's zone", async (at, dayCount) => {
    await logMeeting("otherStudent", at);

    expect((await listItems())[0].guidance.daysSinceMeeting).toBe(dayCount);
  });

  test("the list filters by grade", async () => {
    expect(await listNames("counsellor", { gradeLevel: 11 })).toEqual(["Işıl Yılmaz"]);
  });

  test("the list filters by class", async () => {
    const query = { classId: server.ids.class10B };

    expect(await listNames("counsellor", query)).toEqual(["Defne Aydın", "Umut Kara"]);
  });

  test("a teacher gets only their own classes", async () => {
    expect(await listNames("teacher")).toEqual(["Defne Aydın", "Umut Kara"]);
  });

  test("a teacher cannot filter by another class", async () => {
    expect((await getAttention("teacher", { classId: server.ids.class11C })).status).toBe(403);
  });

  test.each(["/attention", "/today"])(
    "a case, meeting, request and set-aside change nothing in a teacher's %s",
    async (path) => {
      const readAsTeacher = async () =>
        (await server.createClientAs("teacher").get(path).expect(200)).text;
      const counsellor = server.createClientAs("counsellor");
      const studentId = server.ids.student;
      const expectedText = await readAsTeacher();

      await counsellor.post("/cases").send({ studentId }).expect(201);
      await logMeeting("student", START_TIME);
      await insertRequest(server, "student", "student");
      await counsellor.put(`/students/${studentId}/set-aside`).expect(204);

      expect(await readAsTeacher()).toBe(expectedText);
    },
  );
});
