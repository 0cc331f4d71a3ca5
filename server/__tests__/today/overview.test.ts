import { studentProfiles, users } from "../../src/db/schema/people";
import { insertSnapshot, insertTestResult } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const NO_BANDS = { low: 0, medium: 0, high: 0 };

const server = setUpTestServer();

const getOverview = async () =>
  (await server.createClientAs("counsellor").get("/overview").expect(200)).body;

const postAs = (castKey, path, body) => server.createClientAs(castKey).post(path).send(body);

const insertSelResult = (castKey, scores, takenAt = "2026-12-01") =>
  insertTestResult(server, castKey, { kind: "sel", scores, takenAt });

test("a teacher is refused", async () => {
  expect((await server.createClientAs("teacher").get("/overview")).status).toBe(403);
});

test("the school's current students are grouped by grade and home class", async () => {
  await server.updateRow(users, server.ids.underageStudent, { active: false });

  expect(await getOverview()).toMatchObject({
    school: { studentCount: 4 },
    grades: [
      { gradeLevel: 8, classes: [{ className: "8-A", studentCount: 1 }] },
      { gradeLevel: 10, classes: [{ className: "10-B", studentCount: 2 }] },
      { gradeLevel: 11, classes: [{ className: "11-C", studentCount: 1 }] },
    ],
  });
});

test("students with no grade or class are still counted", async () => {
  await server.ownerDb.update(studentProfiles).set({ gradeLevel: null, classId: null });

  expect((await getOverview()).grades).toMatchObject([
    { gradeLevel: null, classes: [{ classId: null, studentCount: 5 }] },
  ]);
});

test("each month counts a student once, by their latest snapshot at its end", async () => {
  await insertSnapshot(server, "student", { date: "2026-10-05", importedIndex: 90 });
  await insertSnapshot(server, "student", { date: "2026-10-31", importedIndex: 33 });
  await insertSnapshot(server, "student", { date: "2026-12-01", importedIndex: 34 });
  await insertSnapshot(server, "student", { date: "2027-01-07", importedIndex: 67 });

  const { dates, school } = await getOverview();

  expect(dates.map((date, index) => [date, school.bandHistory[index]])).toEqual([
    ["2026-08-31", NO_BANDS],
    ["2026-09-30", NO_BANDS],
    ["2026-10-31", { ...NO_BANDS, low: 1 }],
    ["2026-11-30", { ...NO_BANDS, low: 1 }],
    ["2026-12-31", { ...NO_BANDS, medium: 1 }],
    ["2027-01-07", { ...NO_BANDS, high: 1 }],
  ]);
});

test("a student with no index is in no band", async () => {
  await insertSnapshot(server, "student", { importedSelAvg: null });

  expect((await getOverview()).school.bandHistory.at(-1)).toEqual(NO_BANDS);
});

test("SEL averages weight every student equally, whatever their class's size", async () => {
  await insertSelResult("student", { self_awareness: 30 });
  await insertSelResult("classmate", { self_awareness: 30 });
  await insertSelResult("otherStudent", { self_awareness: 90, self_management: 80 });

  expect((await getOverview()).school.selAverages).toEqual({
    self_awareness: 50,
    self_management: 80,
  });
});

test("SEL averages use only each student's latest result", async () => {
  await insertSelResult("student", { self_awareness: 10 }, "2026-09-01");
  await insertSelResult("student", { self_awareness: 70 });

  expect((await getOverview()).school.selAverages).toEqual({ self_awareness: 70 });
});

test("a survey that both parents answered counts as one answered survey", async () => {
  const dates = { openFrom: "2027-01-07", openTo: "2027-01-14" };
  const answer = {
    hoursByCategory: { games: 1, social: 1, video: 1, study: 1 },
    bedtimeUse: false,
  };
  const survey = await postAs("counsellor", "/surveys", {
    ...dates,
    studentId: server.ids.student,
  });
  await postAs("counsellor", "/surveys", { ...dates, studentId: server.ids.otherStudent });
  await postAs("parent", `/surveys/${survey.body.id}/answers`, answer);
  await postAs("secondParent", `/surveys/${survey.body.id}/answers`, answer);

  expect((await getOverview()).school).toMatchObject({ surveyCount: 2, answeredSurveyCount: 1 });
});

test("an open case counts in its student's grade", async () => {
  await postAs("secondCounsellor", "/cases", { studentId: server.ids.student }).expect(201);

  const { grades } = await getOverview();

  expect(grades.filter((grade) => grade.openCaseCount)).toMatchObject([
    { gradeLevel: 10, openCaseCount: 1 },
  ]);
});
