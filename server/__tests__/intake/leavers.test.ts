import { sessions } from "../../src/db/schema/auth";
import { hashToken } from "../../src/hasher";
import { setUpTestServer } from "../support/test-server";
import { buildNorthFiles, setUpImporter } from "./importer";

const server = setUpTestServer();
const { importFiles, getUser, queryRows } = setUpImporter(server);

async function createSignedInClient(platformId) {
  await server.insertRow(sessions, {
    userId: (await getUser(platformId)).id,
    tokenHash: hashToken(`token-of-${platformId}`),
    createdAt: server.clock.getTime(),
    expiresAt: new Date("2040-01-01"),
  });
  return server.createClientAs(platformId);
}

const requestStudentAs = (castKey) =>
  server.createClientAs(castKey).get(`/students/${server.ids.student}/risk`);

describe("people", () => {
  test("after 30 students and then 29, the leaver loses access and their case remains", async () => {
    await importFiles(buildNorthFiles(30));
    const leaver = await createSignedInClient("S30");
    const counsellor = await createSignedInClient("C1");
    const { body: openedCase } = await counsellor
      .post("/cases")
      .send({ studentId: (await getUser("S30")).id });
    await leaver.get("/me").expect(200);

    const { people } = await importFiles(buildNorthFiles(29));

    expect(people).toMatchObject({ created: 0, changed: 0, unchanged: 30, leaving: 1 });
    await leaver.get("/me").expect(401);
    await server
      .createClient()
      .post("/auth/code")
      .send({ privacyCode: "NORTHCODE30", channel: "email" })
      .expect(404);
    await counsellor.get(`/cases/${openedCase.id}`).expect(200);
  });

  test("a leaver who returns gets the same account back", async () => {
    await importFiles(buildNorthFiles(30));
    const before = await getUser("S30");
    await importFiles(buildNorthFiles(29));
    await importFiles(buildNorthFiles(30));
    expect(await getUser("S30")).toEqual(before);
  });

  test("a school that the file does not mention loses nobody", async () => {
    await importFiles(buildNorthFiles(1));
    expect(await queryRows("select from users where not active")).toEqual([]);
  });

  test.each([
    [30, 26],
    [50, 44],
    [2, 0],
  ])("going from %d students to %d is refused", async (before, after) => {
    await importFiles(buildNorthFiles(before));
    await expect(importFiles(buildNorthFiles(after))).rejects.toThrow(
      `${before - after} of ${before} student records at school "north" are missing`,
    );
  });

  test.each([
    [5, 2, {}, 3],
    [50, 45, {}, 5],
    [30, 10, { allowLeavers: true }, 20],
    [30, 10, { isPartial: true }, 0],
  ])(
    "going from %d students to %d with %j makes %d leavers",
    async (before, after, options, expected) => {
      await importFiles(buildNorthFiles(before));
      await importFiles(buildNorthFiles(after), options);
      expect(await queryRows("select from users where not active")).toHaveLength(expected);
    },
  );
});

describe("parent links", () => {
  const OTHER_LINKS = [
    "parent_id,student_id",
    "parent,sibling",
    "secondParent,student",
    "otherParent,otherStudent",
  ];

  test("a link missing from the file loses access", async () => {
    await importFiles({ "parent_links.csv": OTHER_LINKS });
    await requestStudentAs("parent").expect(403);
  });

  test("a blocked link stays blocked, even after leaving the file and returning", async () => {
    await queryRows("update parent_links set blocked = true where parent_id = $1", [
      server.ids.parent,
    ]);
    await importFiles({ "parent_links.csv": OTHER_LINKS });
    await importFiles({ "parent_links.csv": [...OTHER_LINKS, "parent,student"] });
    await requestStudentAs("parent").expect(403);
    await requestStudentAs("secondParent").expect(200);
  });
});

describe("enrolments", () => {
  const importEnrolments = (lines, options) =>
    importFiles({ "enrolments.csv": ["class_id,person_id", ...lines] }, options);
  const getHomeClassId = async () =>
    (
      await queryRows("select class_id from student_profiles where user_id = $1", [
        server.ids.student,
      ])
    )[0].class_id;

  test("a teacher loses access to a student who moved to another class", async () => {
    await importEnrolments(["class10B,teacher", "class11C,student"], { allowLeavers: true });
    await requestStudentAs("teacher").expect(403);
  });

  test("a student's first class is the home class", async () => {
    await importEnrolments(["class11C,student", "class10B,student"], { allowLeavers: true });
    expect(await getHomeClassId()).toBe(server.ids.class11C);
  });

  test("a partial list keeps the home class", async () => {
    await importEnrolments(["class11C,student"], { isPartial: true });
    expect(await getHomeClassId()).toBe(server.ids.class10B);
  });
});
