import { setUpTestServer } from "../support/test-server";
import { buildLines, PEOPLE_HEADER, SCHOOLS_HEADER, setUpImporter } from "./importer";
import { buildWorkbook } from "./input-directory";

const server = setUpTestServer({ resetEachTest: false });
const { importFiles } = setUpImporter(server);
const checkFiles = (files) => importFiles(files, { isDryRun: true, isPartial: true });

const ACADEMICS = ["student_id,date,attendance", "student,2026-10-30,90"];

describe("file names", () => {
  test("match in any case, spacing and format", async () => {
    const { tables } = await checkFiles({
      "export/ACADEMİCS.CSV": ACADEMICS,
      "enrollments.csv": ["class_id,person_id", "class10B,student"],
      "Parent Links.xlsx": await buildWorkbook([
        ["Parent ID", "Student ID"],
        ["parent", "student"],
      ]),
    });
    expect(tables.map(({ kind }) => kind)).toEqual(["enrolments", "parent_links", "academics"]);
  });

  test.each(["acadmics.csv", "academics (1).csv", "academics.xls"])(
    "%s is refused",
    async (name) => {
      await expect(checkFiles({ [name]: ACADEMICS })).rejects.toThrow("Save it as academics.csv");
    },
  );

  test("an unrelated file gets a warning", async () => {
    const { warnings } = await checkFiles({ "academics.csv": ACADEMICS, "timetable.csv": "day" });
    expect(warnings).toEqual(["timetable.csv: unknown file, not imported"]);
  });

  test("two files of one kind are refused", async () => {
    await expect(
      checkFiles({ "academics.csv": ACADEMICS, "old/academics.csv": ACADEMICS }),
    ).rejects.toThrow("academics.csv also holds academics");
  });
});

describe("columns", () => {
  test("a missing column is reported once, however many rows there are", async () => {
    const files = {
      "academics.csv": ["date,attendance", ...buildLines(100, () => "2026-10-30,90")],
    };
    await expect(checkFiles(files)).rejects.toMatchObject({
      problems: [
        {
          fileName: "academics.csv",
          column: "student_id or privacy_code",
          cause: "the column is missing",
        },
      ],
    });
  });

  test.each([
    ["academics.csv", "student_id,date,atendance", "attendance"],
    ["academics.csv", "student_id,date,Grade Average", "grade_avg"],
    ["people.csv", `${PEOPLE_HEADER},Mobile Phone`, "phone"],
    ["personality.csv", "student_id,taken_at,openess", "openness"],
  ])("a misspelt optional column is refused: %s with %s", async (name, header, expectedColumn) => {
    await expect(checkFiles({ [name]: header })).rejects.toThrow(`Rename it to ${expectedColumn}`);
  });

  test("a text column among traits gets a warning", async () => {
    const { warnings } = await checkFiles({
      "sel.csv": ["student_id,name,taken_at,empathy", "student,Defne,2026-10-30,90"],
    });
    expect(warnings).toEqual([
      "sel.csv, column name: unknown column without numbers, not imported",
    ]);
  });

  test("an unrelated column gets a warning", async () => {
    const { warnings } = await checkFiles({
      "academics.csv": ["student_id,date,Notes", "student,2026-10-30,late"],
    });
    expect(warnings).toEqual(["academics.csv, column notes: unknown column, not imported"]);
  });
});

describe("a problem names its file, row, column and cause", () => {
  test.each([
    [
      "people.csv",
      `${PEOPLE_HEADER},grade_level`,
      "N1,riverside,student,Ada,4",
      "grade_level: 4 is outside 5–12",
    ],
    [
      "people.csv",
      `${PEOPLE_HEADER},privacy_code`,
      "N1,riverside,student,Ada,SHORT",
      "privacy_code: a privacy code has 8 to 12",
    ],
    [
      "people.csv",
      `${PEOPLE_HEADER},privacy_code`,
      "N1,riverside,student,Ada,student-01",
      'privacy_code: "student" already has this code',
    ],
    [
      "people.csv",
      PEOPLE_HEADER,
      "N1,riverside,administrator,Ada",
      'role: "administrator" is not one of',
    ],
    ["people.csv", PEOPLE_HEADER, "parent,riverside,counsellor,Ada", 'role: "parent" is a parent'],
    [
      "people.csv",
      PEOPLE_HEADER,
      "student,hillcrest,student,Ada",
      'school_id: "student" belongs to another school',
    ],
    ["enrolments.csv", "class_id,person_id", "class10B,parent", 'person_id: "parent" is a parent'],
    [
      "parent_links.csv",
      "parent_id,student_id",
      "parent,otherSchoolStudent",
      'student_id: "parent" and "otherSchoolStudent" are at different schools',
    ],
    [
      "sel.csv",
      "student_id,taken_at,empathy",
      "student,2026-10-30,101",
      "empathy: 101 is outside 0–100",
    ],
    [
      "academics.csv",
      "student_id,date",
      "Defne Aydın,2026-10-30",
      "student_id: there is no student with the id",
    ],
    [
      "academics.csv",
      "student_id,date",
      "a\0b,2026-10-30",
      "student_id: the text contains an unprintable",
    ],
    ["academics.csv", "student_id,date", "student,03/04/2026", 'date: "03/04/2026" is ambiguous'],
    [
      "academics.csv",
      "student_id,privacy_code,date",
      "student,STUDENT02,2026-10-30",
      'privacy_code: this is not the code of "student"',
    ],
    [
      "schools.csv",
      SCHOOLS_HEADER,
      "north,North,true,2040-08-31,,TR,a@example.org",
      "time_zone: a value is required",
    ],
    [
      "schools.csv",
      SCHOOLS_HEADER,
      "north,North,true,2040-08-31,BST,GB,a@example.org",
      'time_zone: the database has no time zone "BST"',
    ],
  ])("%s with %s and %j", async (name, header, line, message) => {
    await expect(checkFiles({ [name]: [header, line] })).rejects.toThrow(
      `${name}, row 2, column ${message}`,
    );
  });

  test("rows that refer to a rejected person add no problem of their own", async () => {
    const files = {
      "people.csv": [`${PEOPLE_HEADER},email`, "N1,riverside,student,Ada,not-an-address"],
      "academics.csv": ["student_id,date", "N1,2026-10-30"],
    };
    await expect(checkFiles(files)).rejects.toMatchObject({ problems: [{ column: "email" }] });
  });
});

describe("repeated rows", () => {
  test("count once when they agree", async () => {
    const { academics } = await checkFiles({ "academics.csv": [...ACADEMICS, ACADEMICS[1]] });
    expect(academics).toMatchObject({ created: 1, unchanged: 0 });
  });

  test("are refused when they differ", async () => {
    await expect(
      checkFiles({ "academics.csv": [...ACADEMICS, "student,2026-10-30,80"] }),
    ).rejects.toThrow("row 3: repeats row 2 with different values");
  });
});
