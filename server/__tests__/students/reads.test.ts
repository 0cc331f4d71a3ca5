import { classes, enrolments, users } from "../../src/db/schema/people";
import { insertCase, insertCaseReport } from "../support/case-fixtures";
import { insertImportedReport, insertSnapshot, insertTestResult } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

const readAs = async (castKey, path) =>
  (await server.createClientAs(castKey).get(path).expect(200)).body;

describe("classes", () => {
  const getClass = (castKey) => readAs(castKey, `/classes/${server.ids.class10B}`);

  test.each([
    ["counsellor", ["6-A", "8-A", "10-B", "11-C"]],
    ["teacher", ["10-B"]],
    ["parent", ["8-A", "10-B"]],
  ])("the %s's list is %j", async (castKey, expectedNames) => {
    const { items } = await readAs(castKey, "/classes");

    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });

  test("a student is not told the size of their class", async () => {
    expect((await readAs("student", "/classes")).items).toMatchObject([{ studentCount: null }]);
  });

  test("a class lists only its current students and teachers", async () => {
    await server.updateRow(users, server.ids.classmate, { active: false });
    await server.updateRow(users, server.ids.secondTeacher, { active: false });

    expect(await getClass("counsellor")).toMatchObject({
      students: [{ id: server.ids.student }],
      teacherIds: [server.ids.teacher],
    });
  });

  test("a teacher sees a student from another home class who is enrolled in theirs", async () => {
    const { class10B: classId, otherStudent: userId, riverside: schoolId } = server.ids;
    await server.insertRow(enrolments, { classId, userId, schoolId });

    expect((await getClass("teacher")).students).toContainEqual(
      expect.objectContaining({ id: userId, className: "11-C" }),
    );
  });

  test("a class that left the roster gives its teacher no students", async () => {
    await server.updateRow(classes, server.ids.class10B, { active: false });

    expect((await readAs("teacher", "/students")).items).toEqual([]);
  });
});

test("each child is summarised with their own last two snapshots", async () => {
  for (const date of ["2026-10-30", "2026-11-27", "2026-12-18"]) {
    await insertSnapshot(server, "student", { date });
  }

  expect((await readAs("parent", "/children")).items).toMatchObject([
    { id: server.ids.student, recentRisk: [{ date: "2026-11-27" }, { date: "2026-12-18" }] },
    { id: server.ids.sibling, recentRisk: [] },
  ]);
});

test.each([
  ["student", []],
  ["parent", []],
  ["teacher", ["plans", "requests"]],
  ["counsellor", ["plans", "requests", "cases", "family", "careers"]],
])("the profile's sections for the %s are %j", async (castKey, expectedSections) => {
  const profile = await readAs(castKey, `/students/${server.ids.student}`);

  const sections = ["plans", "requests", "cases", "family", "careers"];
  expect(sections.filter((section) => profile[section] !== null)).toEqual(expectedSections);
});

test("results are newest first", async () => {
  await insertTestResult(server, "student", { takenAt: "2026-03-02" });
  await insertTestResult(server, "student", { takenAt: "2026-10-12" });

  const { items } = await readAs("student", `/students/${server.ids.student}/results`);

  expect(items.map(({ takenAt }) => takenAt)).toEqual(["2026-10-12", "2026-03-02"]);
});

describe("reports", () => {
  const listReports = (query = "") =>
    readAs("counsellor", `/students/${server.ids.student}/reports${query}`);

  test("paging lists each report once, also when their times are equal", async () => {
    const reports = await Promise.all(
      Array.from({ length: 60 }, () => insertImportedReport(server, "student")),
    );

    const firstPage = await listReports();
    const lastPage = await listReports(`?cursor=${firstPage.nextCursor}`);

    const sortIds = (items) => items.map(({ id }) => id).sort();
    expect(sortIds([...firstPage.items, ...lastPage.items])).toEqual(sortIds(reports));
    expect(lastPage.nextCursor).toBeNull();
  });

  test("a draft is not listed", async () => {
    await insertCaseReport(server, await insertCase(server));

    expect((await listReports()).items).toEqual([]);
  });

  test("a report's date is in the school's time zone", async () => {
    await insertImportedReport(server, "student", { createdAt: new Date("2026-12-18T21:30:00Z") });

    expect((await listReports()).items).toMatchObject([{ date: "2026-12-19" }]);
  });
});
