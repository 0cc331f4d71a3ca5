import { schools } from "../../src/db/schema/people";
import { setUpTestServer } from "../support/test-server";
import { buildLines, buildNorthFiles, setUpImporter } from "./importer";

const server = setUpTestServer();
const { importFiles, queryRows } = setUpImporter(server);

const ACADEMICS_HEADER = "student_id,date,attendance,grade_avg,sel_avg,risk_index";
const SEL_HEADER = "student_id,taken_at,self_awareness,self_management,social_awareness";
const REPORTS_HEADER = "report_id,student_id,title,body,created_at";

const importAcademics = (...lines) =>
  importFiles({ "academics.csv": [ACADEMICS_HEADER, ...lines] });
const importSel = (...lines) => importFiles({ "sel.csv": [SEL_HEADER, ...lines] });
const importReports = (...lines) => importFiles({ "reports.csv": [REPORTS_HEADER, ...lines] });
const setGradeScale = (gradeScale) =>
  server.updateRow(schools, server.ids.riverside, { gradeScale });

async function listSnapshots() {
  const response = await server
    .createClientAs("student")
    .get(`/students/${server.ids.student}/risk`);
  return response.body.items;
}

describe("the risk index", () => {
  test.each([
    [100, "51"],
    [20, "10.2"],
    [5, "2.55"],
    [20, "51%"],
  ])("rounds exactly 33.5 up on a scale of %d with the grade %s", async (gradeScale, grade) => {
    await setGradeScale(gradeScale);
    await importAcademics(`student,2026-10-30,70.5,${grade},89.5`);
    expect(await listSnapshots()).toMatchObject([
      { index: 34, band: "medium", inputs: { gradeAvg: 51 } },
    ]);
  });

  test("rounds a half up when the grade and the SEL mean are recurring decimals", async () => {
    await setGradeScale(6);
    await importSel("student,2026-10-01,60,70,70");
    await importAcademics("student,2026-10-30,66.25,4");
    expect(await listSnapshots()).toMatchObject([{ index: 34 }]);
  });

  test("is absent when an input is missing", async () => {
    await importAcademics("student,2026-10-30,90,70");
    expect(await listSnapshots()).toMatchObject([{ index: null, inputs: { selAvg: null } }]);
  });

  test("is the imported one, even 0", async () => {
    await importAcademics("student,2026-10-30,40,30,20,0");
    expect(await listSnapshots()).toMatchObject([{ index: 0, band: "low" }]);
  });
});

describe("selAvg", () => {
  const importSnapshots = () =>
    importAcademics(
      ...["09-30", "10-01", "11-30", "12-18"].map((day) => `student,2026-${day},90,70`),
    );
  const importOctoberSel = () => importSel("student,2026-10-01,40,50,60");
  const importDecemberSel = () => importSel("student,2026-12-01,80,81");

  test.each([
    ["first", [importSnapshots, importOctoberSel, importDecemberSel]],
    ["last", [importOctoberSel, importDecemberSel, importSnapshots]],
    ["before an older SEL result", [importDecemberSel, importSnapshots, importOctoberSel]],
  ])(
    "is the latest SEL mean on or before the date when the snapshots arrive %s",
    async (_, steps) => {
      for (const runStep of steps) await runStep();
      expect((await listSnapshots()).map(({ inputs }) => inputs.selAvg)).toEqual([
        null,
        50,
        50,
        80.5,
      ]);
    },
  );

  test("is the imported one when there is one", async () => {
    await importAcademics("student,2026-10-30,90,70,0");
    await importOctoberSel();
    expect(await listSnapshots()).toMatchObject([{ inputs: { selAvg: 0 } }]);
  });
});

describe("a wrong scale", () => {
  beforeEach(() => importFiles(buildNorthFiles(10)));

  test("a whole school's grades at 20 or under get a message about grade_scale", async () => {
    const lines = buildLines(10, (n) => `S${n},2026-10-30,90,${10 + n}`);
    await expect(importAcademics(...lines, "student,2026-10-30,90,85")).rejects.toThrow(
      /school "north" is 20 or under.*grade_scale/,
    );
  });

  test("low grades of a few students are accepted", async () => {
    const { academics } = await importAcademics(...buildLines(4, (n) => `S${n},2026-10-30,90,15`));
    expect(academics.created).toBe(4);
  });

  test("attendance written as fractions is refused", async () => {
    await expect(
      importAcademics(...buildLines(10, (n) => `S${n},2026-10-30,0.95,70`)),
    ).rejects.toThrow(/column attendance.*Write 0.85 as 85/);
  });

  test("scores written as fractions are refused", async () => {
    await expect(importSel(...buildLines(10, (n) => `S${n},2026-10-30,0.5,1`))).rejects.toThrow(
      "Write 0.85 as 85",
    );
  });
});

describe("snapshots", () => {
  test("a later date in the column settles the order of day and month", async () => {
    await importAcademics("student,03/04/2026,90", "student,10/30/2026,90");
    expect((await listSnapshots()).map(({ date }) => date)).toEqual(["2026-03-04", "2026-10-30"]);
  });

  test("a blank cell keeps the stored value", async () => {
    await importAcademics("student,2026-10-30,90,70");
    await importAcademics("student,2026-10-30,,75");
    expect(await listSnapshots()).toMatchObject([{ inputs: { attendance: 90, gradeAvg: 75 } }]);
  });

  test("a privacy code names the student, however it is typed", async () => {
    await importFiles({
      "academics.csv": ["privacy_code;date;attendance", "student-01;30.10.2026;%97,5"],
    });
    expect(await listSnapshots()).toMatchObject([
      { date: "2026-10-30", inputs: { attendance: 97.5 } },
    ]);
  });
});

test("an unknown trait is stored under its own name", async () => {
  await importFiles({
    "personality.csv": [
      "student_id,taken_at,EMOTİONAL STABİLİTY,Öz Güven",
      "student,2026-10-12,40,70",
    ],
  });
  expect(await queryRows("select scores from test_results")).toEqual([
    { scores: { emotional_stability: 40, öz_güven: 70 } },
  ]);
});

describe("reports", () => {
  test("a body keeps its quotes, line breaks and backslashes", async () => {
    await importReports('R1,student,Autumn,"She said ""yes"",\r\n\\.\r\n\\N",2026-12-18');
    expect(await queryRows("select body from reports")).toEqual([
      { body: 'She said "yes",\n\\.\n\\N' },
    ]);
  });

  test("an id cannot overwrite another school's report", async () => {
    await importReports("R1,student,Autumn,Text,2026-12-18");
    await expect(importReports("R1,otherSchoolStudent,Autumn,Text,2026-12-18")).rejects.toThrow(
      "a report at another school has this id",
    );
  });
});
