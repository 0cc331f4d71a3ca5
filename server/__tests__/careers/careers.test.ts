import { randomUUID } from "node:crypto";

import { careerEndpoints, listAllOccupations } from "@waymark/contract/careers";
import { eq } from "drizzle-orm";

import { DEMO_CATALOGUE_PATH } from "../../../dev/demo/careers";
import { careerPreferences, savedCareers } from "../../src/db/schema/careers";
import { studentProfiles } from "../../src/db/schema/people";
import { importCatalogue, storeRelease } from "../../src/intake/occupations/catalogue-store";
import { insertSnapshot, insertTestResult } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";
import { buildRelease, buildSingleInterest } from "./releases";

const server = setUpTestServer();

const buildUrl = (suffix) => `/students/${server.ids.student}${suffix}`;
const getBody = async (suffix, castKey = "student") =>
  (await server.createClientAs(castKey).get(buildUrl(suffix)).expect(200)).body;
const getBestCode = async () => (await getBody("/careers")).items[0].occupationCode;
const setSaved = (code, saved, castKey = "student") =>
  server
    .createClientAs(castKey)
    .patch(buildUrl(`/careers/${code}`))
    .send({ saved });
const putRatings = (ratings, castKey = "student") =>
  server.createClientAs(castKey).put(buildUrl("/career-preferences")).send({ ratings });
const insertInterests = (area, takenAt = "2026-10-14") =>
  insertTestResult(server, "student", {
    kind: "interests",
    takenAt,
    scores: buildSingleInterest(area),
  });

async function listSavedCodes() {
  const occupations = listAllOccupations(await getBody("/careers"));
  return occupations.filter(({ saved }) => saved).map(({ occupationCode }) => occupationCode);
}

const SOCIAL_RATINGS = buildSingleInterest("social", 5, 2);

test("the list has no source before a catalogue is loaded", async () => {
  await insertInterests("artistic");

  expect(await getBody("/careers")).toMatchObject({
    items: [],
    otherOccupations: [],
    source: null,
  });
});

test("a student without results gets the catalogue without scores", async () => {
  await storeRelease(server.ownerDb, buildRelease("Agency 1", ["social"]));

  expect(await getBody("/careers")).toMatchObject({
    basis: null,
    items: [],
    otherOccupations: [{ occupationCode: "social", score: null }],
  });
});

test("one reply holds thirty matches and the rest of the catalogue", async () => {
  const { occupationCount } = await importCatalogue(server.ownerDb, DEMO_CATALOGUE_PATH);
  await insertTestResult(server, "student");

  const careers = careerEndpoints.listCareers.response.parse(await getBody("/careers"));

  expect(careers.items).toHaveLength(30);
  expect(careers.otherOccupations).toHaveLength(occupationCount - 30);
});

describe("with a catalogue and an artistic student", () => {
  beforeEach(async () => {
    await storeRelease(server.ownerDb, buildRelease());
    await insertInterests("artistic");
  });

  test("the best match is first", async () => {
    expect((await getBody("/careers")).items[0]).toMatchObject({
      studentId: server.ids.student,
      occupationCode: "artistic",
      title: "artistic work",
      score: 100,
      saved: false,
    });
  });

  test("matches follow a newer result", async () => {
    await insertInterests("realistic", "2026-12-01");

    expect(await getBestCode()).toBe("realistic");
  });

  test("grades and risk change nothing", async () => {
    const expectedCareers = await getBody("/careers");

    await insertSnapshot(server, "student", { attendance: 10, gradeAvg: 5, importedIndex: 99 });

    expect(await getBody("/careers")).toEqual(expectedCareers);
  });

  test("the detail describes the work and explains the match", async () => {
    expect(await getBody("/careers/artistic")).toMatchObject({
      description: "About artistic work.",
      tasks: ["First task.", "Second task."],
      studyLevel: "degree",
      reasons: expect.arrayContaining([{ kind: "shared_interest", area: "artistic" }]),
      related: [{ occupationCode: "social", score: 40 }],
      source: { name: "Agency 1", credit: "Credit of Agency 1" },
    });
  });

  test("text is in the request's language where the agency provides it", async () => {
    const { body } = await server
      .createClientAs("student")
      .get(buildUrl("/careers/artistic"))
      .set("Accept-Language", "tr");

    expect(body).toMatchObject({ title: "artistic işi", description: "About artistic work." });
  });

  describe("saving", () => {
    test("twice stores the occupation once", async () => {
      await setSaved("social", true).expect(204);
      await setSaved("social", true).expect(204);

      expect(await listSavedCodes()).toEqual(["social"]);
    });

    test("is undone for one occupation by removing it", async () => {
      await setSaved("social", true);
      await setSaved("artistic", true);

      await setSaved("social", false).expect(204);

      expect(await listSavedCodes()).toEqual(["artistic"]);
    });

    test("an unknown code answers 403", async () => {
      expect((await setSaved("unknown", true)).status).toBe(403);
    });
  });

  describe("tuning", () => {
    test("reorders the matches", async () => {
      await putRatings(SOCIAL_RATINGS).expect(204);

      expect(await getBestCode()).toBe("social");
    });

    test("again replaces the ratings", async () => {
      await putRatings(SOCIAL_RATINGS);

      await putRatings(buildSingleInterest("realistic", 5, 1)).expect(204);

      expect(await getBestCode()).toBe("realistic");
    });

    test("leaves the test results alone", async () => {
      const expectedResults = await getBody("/results");

      await putRatings(SOCIAL_RATINGS).expect(204);

      expect(await getBody("/results")).toEqual(expectedResults);
    });

    test("is undone by a reset", async () => {
      await putRatings(SOCIAL_RATINGS);

      await server.createClientAs("student").delete(buildUrl("/career-preferences")).expect(204);

      expect(await getBestCode()).toBe("artistic");
    });

    test.each([
      ["a missing area", { social: 5 }],
      ["a rating above 5", { ...SOCIAL_RATINGS, social: 6 }],
      ["an unknown area", { ...SOCIAL_RATINGS, sporting: 4 }],
    ])("with %s answers 422", async (_, ratings) => {
      expect((await putRatings(ratings)).status).toBe(422);
    });
  });

  describe("after a newer release that omits a saved occupation", () => {
    beforeEach(async () => {
      await setSaved("artistic", true);
      await setSaved("social", true);
      // Makes the server cache the first release.
      await getBody("/careers");
      await storeRelease(server.ownerDb, buildRelease("Agency 2", ["artistic", "realistic"]));
    });

    test("the running server lists the new release and everything saved", async () => {
      expect(await getBody("/careers")).toMatchObject({
        source: { name: "Agency 2" },
        items: [
          { occupationCode: "artistic", saved: true },
          { occupationCode: "realistic", saved: false },
        ],
        otherOccupations: [{ occupationCode: "social", saved: true, score: null }],
      });
    });

    test("the omitted occupation keeps its own release's credit", async () => {
      expect(await getBody("/careers/social")).toMatchObject({
        isRetired: true,
        source: { name: "Agency 1" },
      });
    });
  });

  describe("access", () => {
    test("the counsellor sees top and saved matches on the profile", async () => {
      await setSaved("social", true);

      const { careers } = await getBody("", "counsellor");

      expect(careers.topMatches[0].occupationCode).toBe("artistic");
      expect(careers.savedMatches).toMatchObject([{ occupationCode: "social" }]);
    });

    test.each(["parent", "teacher"])("the profile has no careers for the %s", async (castKey) => {
      expect((await getBody("", castKey)).careers).toBeNull();
    });

    test.each(["parent", "teacher", "classmate", "otherSchoolCounsellor"])(
      "the %s cannot read the matches",
      async (castKey) => {
        await server.createClientAs(castKey).get(buildUrl("/careers")).expect(403);
        await server.createClientAs(castKey).get(buildUrl("/careers/social")).expect(403);
      },
    );

    test.each(["counsellor", "classmate"])(
      "the %s cannot write for the student",
      async (castKey) => {
        await setSaved("social", true, castKey).expect(403);
        await putRatings(SOCIAL_RATINGS, castKey).expect(403);
      },
    );

    test("an unknown student answers 403", async () => {
      await server
        .createClientAs("counsellor")
        .get(`/students/${randomUUID()}/careers`)
        .expect(403);
    });
  });

  test("erasing the student erases their saved occupations and ratings", async () => {
    await setSaved("social", true).expect(204);
    await putRatings(SOCIAL_RATINGS).expect(204);

    await server.ownerDb
      .delete(studentProfiles)
      .where(eq(studentProfiles.userId, server.ids.student));

    expect(await server.ownerDb.$count(savedCareers)).toBe(0);
    expect(await server.ownerDb.$count(careerPreferences)).toBe(0);
  });
});
