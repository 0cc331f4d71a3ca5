import { setUpTestServer } from "../support/test-server";
import { setUpImporter } from "./importer";

const server = setUpTestServer();
const { importFiles, getUser, queryRows, dumpDatabase } = setUpImporter(server);

const SCHOOL = {
  agreementEnds: "2040-08-31",
  timeZone: "America/Chicago",
  country: "US",
  contactEmail: "office@example.org",
};
const ENROLLMENTS_HEADER = "classSourcedId,userSourcedId,role,endDate";

const buildManifest = (version, mode = "bulk") => [
  "propertyName,value",
  `oneroster.version,${version}`,
  "file.orgs,bulk",
  `file.users,${mode}`,
];

const VERSION_1_1 = {
  "manifest.csv": buildManifest("1.1"),
  "orgs.csv": [
    "sourcedId,name,type",
    "D,Lake District,district",
    "H,Lake High,school",
    "M,Lake Middle,school",
  ],
  "classes.csv": ["title,sourcedId,schoolSourcedId", "Algebra,ALG,H", "Biology,BIO,H"],
  "users.csv": [
    "sourcedId,enabledUser,orgSourcedIds,role,givenName,familyName,agentSourcedIds,grades,sms,password",
    "S1,true,H,student,Ada,Reed,G1,09,(202) 555-0111,secret-password",
    "S2,true,H,student,Leo,Hart,,10",
    "G1,true,D,guardian,Ann,Reed",
    "G2,true,H,parent,Bob,Hart,S2",
    "T1,true,H,teacher,Tia,Moss",
    "A1,true,H,administrator,Abe,Cole",
  ],
  "enrollments.csv": [
    ENROLLMENTS_HEADER,
    "ALG,S1,student",
    "ALG,T1,teacher",
    "ALG,A1,administrator",
  ],
  "demographics.csv": ["sourcedId,birthDate,cityOfBirth", "S1,2011-05-30,Springfield"],
};

const VERSION_1_2 = {
  ...VERSION_1_1,
  "manifest.csv": buildManifest("1.2"),
  "users.csv": [
    "sourcedId,givenName,familyName,agentSourcedIds",
    "S1,Ada,Reed,G1",
    "G1,Ann,Reed",
    "T1,Tia,Moss",
    "C1,Cam,Diaz",
    "A1,Abe,Cole",
  ],
  "roles.csv": [
    "userSourcedId,roleType,role,orgSourcedId,endDate",
    "S1,primary,student,H",
    "G1,primary,guardian,H",
    "T1,primary,teacher,H",
    "T1,secondary,counselor,H,2026-06-30",
    "C1,primary,teacher,H",
    "C1,secondary,counselor,H",
    "A1,primary,siteAdministrator,H",
  ],
};

const importExport = (files = {}, options = {}) =>
  importFiles({ ...VERSION_1_1, ...files }, { school: SCHOOL, ...options });
const addUsers = (...lines) => ({ "users.csv": [...VERSION_1_1["users.csv"], ...lines] });

async function listLines(selectStatement) {
  const rows = await queryRows(
    `${selectStatement} join schools on schools.id = users.school_id where schools.name like 'Lake%'`,
  );
  return rows.map((row) => Object.values(row).join(" ")).sort();
}
const listAccounts = () =>
  listLines("select users.platform_id, role, schools.platform_id as school from users");
const listEnrolments = () =>
  listLines(`select classes.name, users.platform_id from enrolments
    join classes on classes.id = class_id join users on users.id = user_id`);
const listLinks = () =>
  listLines(`select parent.platform_id as parent, users.platform_id from parent_links
    join users as parent on parent.id = parent_id join users on users.id = student_id`);

describe("people", () => {
  test("version 1.1 gives accounts to students, guardians and teachers, and none to an administrator", async () => {
    const { warnings } = await importExport();
    expect(await listAccounts()).toEqual([
      "G1 parent H",
      "G2 parent H",
      "S1 student H",
      "S2 student H",
      "T1 teacher H",
    ]);
    expect(warnings).toEqual([expect.stringContaining("users not imported: 1, such as A1")]);
  });

  test("version 1.2 takes counsellors from the current roles", async () => {
    await importExport(VERSION_1_2);
    expect(await listAccounts()).toEqual([
      "C1 counsellor H",
      "G1 parent H",
      "S1 student H",
      "T1 teacher H",
    ]);
  });

  test("an explicit list names counsellors", async () => {
    await importExport({}, { counsellorIds: ["T1"] });
    expect((await getUser("T1")).role).toBe("counsellor");
  });

  test.each(["S1", "G2", "unknown"])("%s cannot be listed as a counsellor", async (userId) => {
    await expect(importExport({}, { counsellorIds: [userId] })).rejects.toThrow(
      `"${userId}" in --counsellors`,
    );
  });

  test("guardians are linked from agentSourcedIds in either direction, and relatives are not", async () => {
    await importExport(addUsers("R1,true,H,relative,Rae,Reed,S1"));
    expect(await listLinks()).toEqual(["G1 S1", "G2 S2"]);
  });

  test("a student gets a name, phone, grade level and birth year", async () => {
    await importExport();
    expect(
      await queryRows(
        "select * from users join student_profiles on user_id = id where platform_id = 'S1'",
      ),
    ).toMatchObject([
      { display_name: "Ada Reed", phone: "+12025550111", grade_level: 9, birth_year: 2011 },
    ]);
  });

  test("passwords and other demographics are not stored", async () => {
    await importExport();
    expect(await dumpDatabase()).not.toMatch(/secret-password|Springfield|2011-05-30/);
  });

  test.each([
    ["a disabled user", "X1,false,H,teacher,Max,Lee"],
    ["a student below grade 5", "X1,true,M,student,Max,Lee,,KG"],
  ])("%s gets no account", async (_, line) => {
    await importExport(addUsers(line));
    expect(await getUser("X1")).toBeUndefined();
  });

  test("a guardian of children at two schools gets an account at each", async () => {
    await importExport(addUsers("S3,true,M,student,Kim,Reed,G1,07"));
    expect(await listLinks()).toEqual(["G1 S1", "G1:parent@M S3", "G2 S2"]);
  });

  test("a student who changes school leaves one account and gets another", async () => {
    await importExport(addUsers("S3,true,H,student,Kim,Lee"));
    await importExport(addUsers("S3,true,M,student,Kim,Lee"));
    expect((await getUser("S3")).active).toBe(false);
    expect((await getUser("S3:student@M")).active).toBe(true);
  });
});

describe("enrolments", () => {
  test("one that has ended gives no access", async () => {
    await importExport({
      "enrollments.csv": [ENROLLMENTS_HEADER, "ALG,S1,student,2026-11-01", "BIO,S1,student"],
    });
    expect(await listEnrolments()).toEqual(["Biology S1"]);
  });

  test("an export of a finished year is read as of its last day", async () => {
    await importExport({
      "enrollments.csv": [
        ENROLLMENTS_HEADER,
        "ALG,S1,student,2020-12-18",
        "ALG,S1,student,2021-05-28",
      ],
    });
    expect(await listEnrolments()).toEqual(["Algebra S1"]);
  });
});

describe("the export", () => {
  test("a delta file is refused by name", async () => {
    await expect(importExport({ "manifest.csv": buildManifest("1.1", "delta") })).rejects.toThrow(
      "users.csv: the manifest marks it as a delta file",
    );
  });

  test("another version is refused", async () => {
    await expect(importExport({ "manifest.csv": buildManifest("1.0") })).rejects.toThrow(
      "Export version 1.1 or 1.2",
    );
  });

  test("a new school needs the options for what OneRoster lacks", async () => {
    await expect(importExport({}, { school: { country: "US" } })).rejects.toThrow(
      "Add --agreement-ends, --time-zone, --contact-email",
    );
  });

  test("a second import needs no options, and does not reactivate a school", async () => {
    await importExport();
    await queryRows("update schools set active = false");
    const before = await dumpDatabase();
    await importExport({}, { school: {} });
    expect(await dumpDatabase()).toBe(before);
  });

  test("score files beside it are imported with it", async () => {
    const { academics } = await importExport({
      "academics.csv": ["student_id,date,attendance", "S1,2026-10-30,90"],
    });
    expect(academics.created).toBe(1);
  });
});
