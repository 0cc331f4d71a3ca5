import { users } from "../../src/db/schema/people";
import { retiredCodes } from "../../src/db/schema/retired-codes";
import { setUpTestServer } from "../support/test-server";
import { PEOPLE_HEADER, setUpImporter } from "./importer";

const server = setUpTestServer();
const { importFiles, getUser, queryRows, dumpDatabase } = setUpImporter(server);

const hashCode = (code) => server.dependencies.hasher.hashPrivacyCode(code);
const importPeople = (extraColumns, ...lines) =>
  importFiles(
    { "people.csv": [`${PEOPLE_HEADER},${extraColumns}`, ...lines] },
    { isPartial: true },
  );

test("values are read as a school types them", async () => {
  await importPeople(
    "phone,contact_channel,locale",
    "N1,riverside,Counselor,Işıl Ünal,0532 123 45 67,E-MAİL,Türkçe",
  );
  expect(await getUser("N1")).toMatchObject({
    role: "counsellor",
    display_name: "Işıl Ünal",
    phone: "+905321234567",
    contact_channel: "email",
    locale: "tr",
  });
});

test("an optional column that is blank or absent keeps the stored value", async () => {
  const before = await getUser("student");
  await importPeople("email,privacy_code", "student,riverside,student,Defne Kaya,,");
  expect(await getUser("student")).toEqual({ ...before, display_name: "Defne Kaya" });
});

test("a change to the student profile alone counts as a change", async () => {
  const { people } = await importPeople("grade_level", "student,riverside,student,Defne Aydın,11");
  expect(people).toMatchObject({ changed: 1, unchanged: 0 });
});

test.each([
  [true, "en"],
  [false, "tr"],
])(
  "with localeChosen %s, importing Turkish leaves the language %s",
  async (localeChosen, expected) => {
    await server.updateRow(users, server.ids.student, { locale: "en", localeChosen });
    await importPeople("locale", "student,riverside,student,Defne Aydın,tr");
    expect((await getUser("student")).locale).toBe(expected);
  },
);

test("students whom sign-in will refuse are imported and reported", async () => {
  const { people, underageStudents } = await importPeople(
    "birth_year",
    "N1,riverside,student,Ada,2013",
    "N2,riverside,student,Efe,2014",
    "N3,riverside,student,Can,",
    "N4,riverside,parent,Ali,",
  );
  expect(people.created).toBe(4);
  expect(underageStudents).toEqual([
    { personId: "N2", schoolId: "riverside", birthYear: 2014 },
    { personId: "N3", schoolId: "riverside", birthYear: null },
  ]);
});

test("a teacher who becomes a counsellor signs in again", async () => {
  await importPeople("email", "teacher,riverside,counsellor,Daniel Reyes");
  expect((await getUser("teacher")).role).toBe("counsellor");
  await server.createClientAs("teacher").get("/me").expect(401);
});

describe("privacy codes", () => {
  test("only a new person without a code is issued one", async () => {
    const { issuedCodes } = await importPeople(
      "privacy_code",
      "N1,riverside,parent,Ali,",
      "N2,riverside,parent,Gül,OWNCODE123",
      "parent,riverside,parent,Sevgi Aydın,",
    );
    expect(issuedCodes).toMatchObject([{ personId: "N1" }]);
    expect((await getUser("N1")).privacy_code_hash).toBe(hashCode(issuedCodes[0].privacyCode));
  });

  test("a replaced code signs its holder out", async () => {
    await importPeople("privacy_code", "parent,riverside,parent,Sevgi Aydın,NEWCODE123");
    await server.createClientAs("parent").get("/me").expect(401);
  });

  test("a code that an operator has reissued does not come back", async () => {
    await server.insertRow(retiredCodes, { codeHash: hashCode("OLDCODE123") });
    await importPeople("privacy_code", "parent,riverside,parent,Sevgi Aydın,OLDCODE123");
    expect((await getUser("parent")).privacy_code_hash).toBe(hashCode("PARENT001"));
  });
});

describe("a deleted student", () => {
  beforeEach(async () => {
    await queryRows("delete from student_profiles where user_id = $1", [server.ids.student]);
    await server.updateRow(users, server.ids.student, {
      deletionStatus: "done",
      displayName: "",
      active: false,
    });
  });

  test.each([
    ["their own id", "student"],
    ["a new id with their code", "N1"],
  ])("is skipped and counted in every file, under %s", async (_, personId) => {
    const before = await dumpDatabase();
    const files = {
      "people.csv": [
        `${PEOPLE_HEADER},privacy_code`,
        `${personId},riverside,student,Defne Aydın,STUDENT01`,
      ],
      "enrolments.csv": ["class_id,person_id", `class11C,${personId}`],
      "parent_links.csv": ["parent_id,student_id", `parent,${personId}`],
      "sel.csv": ["privacy_code,taken_at,self_awareness", "STUDENT01,2026-10-01,50"],
      "academics.csv": ["student_id,date,attendance", `${personId},2026-10-30,90`],
    };
    const { tables } = await importFiles(files, { isPartial: true });
    expect(tables.map(({ skipped }) => skipped)).toEqual([1, 1, 1, 1, 1]);
    expect(await dumpDatabase()).toBe(before);
  });
});
