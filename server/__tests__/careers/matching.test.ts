import { INTEREST_AREAS, PERSONALITY_TRAITS } from "@waymark/contract/results";
import fc from "fast-check";

import { DEMO_CATALOGUE_PATH } from "../../../dev/demo/careers";
import { buildMatchProfile } from "../../src/features/careers/match-profile";
import { explainMatch } from "../../src/features/careers/match-reasons";
import { addProfiles, rankOccupations } from "../../src/features/careers/matching";
import { computeDotProduct, normaliseVector } from "../../src/features/careers/vectors";
import { readRelease } from "../../src/intake/occupations/read-release";
import { buildRelease, buildSingleInterest } from "./releases";

const zipScores = (names, values) =>
  Object.fromEntries(names.map((name, index) => [name, values[index]]));
const buildTraits = (...values) => zipScores(PERSONALITY_TRAITS, values);
const buildInterests = (...values) => zipScores(INTEREST_AREAS, values);
const buildProfile = (kind, scores) => buildMatchProfile([{ kind, scores }], null);

const PERSONALITY_RESULT = { kind: "personality", scores: buildTraits(95, 54, 31, 60, 50) };
const INTEREST_RESULT = { kind: "interests", scores: buildSingleInterest("social") };

let catalogue;
beforeAll(async () => {
  catalogue = addProfiles((await readRelease(DEMO_CATALOGUE_PATH)).occupations);
});

const findOccupation = (code) => catalogue.find((occupation) => occupation.code === code);

test("the dot product of normalised vectors is Pearson's correlation", () => {
  const vectors = [normaliseVector([1, 2, 3, 4, 5]), normaliseVector([2, 1, 4, 3, 5])];

  expect(computeDotProduct(...vectors)).toBeCloseTo(0.8);
});

describe("the basis", () => {
  test.each([
    ["personality without interests", [PERSONALITY_RESULT], null, "personality"],
    ["interests before personality", [PERSONALITY_RESULT, INTEREST_RESULT], null, "interests"],
    [
      "ratings before any result",
      [INTEREST_RESULT],
      buildInterests(1, 1, 5, 1, 1, 1),
      "preferences",
    ],
    [
      "a result when the ratings are flat",
      [INTEREST_RESULT],
      buildInterests(3, 3, 3, 3, 3, 3),
      "interests",
    ],
    [
      "personality when the interests are flat",
      [PERSONALITY_RESULT, { kind: "interests", scores: buildInterests(50, 50, 50, 50, 50, 50) }],
      null,
      "personality",
    ],
  ])("is %s", (_, results, ratings, expectedBasis) => {
    expect(buildMatchProfile(results, ratings).basis).toBe(expectedBasis);
  });

  test.each([
    ["nearly flat interests", "interests", buildInterests(50, 51, 50, 52, 50, 49)],
    ["two interest scores", "interests", { artistic: 90, social: 10 }],
    ["a flat personality", "personality", buildTraits(50, 50, 50, 50, 50)],
    ["a personality at the norms", "personality", buildTraits(71, 59, 59, 66, 52)],
    ["unknown traits", "personality", { grit: 90, humour: 10, curiosity: 50 }],
  ])("is absent for %s", (_, kind, scores) => {
    expect(buildProfile(kind, scores)).toBeUndefined();
  });
});

describe("a ranking", () => {
  test.each(INTEREST_AREAS)("starts with %s work for a student with only that interest", (area) => {
    const [best] = rankOccupations(buildProfile("interests", buildSingleInterest(area)), catalogue);

    expect(best.occupation.mainInterests[0]).toBe(area);
  });

  test("uses the known scores of a partial result", () => {
    const profile = buildProfile("interests", { artistic: 90, realistic: 20, conventional: 10 });

    expect(rankOccupations(profile, catalogue)[0].occupation.mainInterests[0]).toBe("artistic");
  });

  test("does not depend on the agency's scale", () => {
    const rescaled = catalogue.map((occupation) => ({
      ...occupation,
      interests: buildInterests(
        ...INTEREST_AREAS.map((area) => occupation.interests[area] * 10 + 5),
      ),
    }));
    const profile = buildMatchProfile([INTEREST_RESULT], null);
    const listScores = (release) => rankOccupations(profile, release).map(({ score }) => score);

    expect(listScores(addProfiles(rescaled))).toEqual(listScores(catalogue));
  });

  test("ends with the unrated occupations", () => {
    const unrated = { code: "unrated", interests: null, traits: null };
    const release = addProfiles([unrated, ...buildRelease().occupations]);

    const ranking = rankOccupations(buildMatchProfile([INTEREST_RESULT], null), release);

    expect(ranking.at(-1)).toMatchObject({ occupation: { code: "unrated" }, score: null });
  });

  test("follows the links from traits to interests in a release without traits", () => {
    const release = addProfiles(buildRelease().occupations);

    const [best] = rankOccupations(buildMatchProfile([PERSONALITY_RESULT], null), release);

    expect(best.occupation.code).toBe("artistic");
  });

  test("has descending scores from 0 to 100 for any partial result and catalogue size", () => {
    const createResult = (kind, names) =>
      fc.record({
        kind: fc.constant(kind),
        scores: fc.dictionary(fc.constantFrom(...names), fc.integer({ min: 0, max: 100 }), {
          minKeys: 3,
        }),
      });
    const anyResult = fc.oneof(
      createResult("interests", INTEREST_AREAS),
      createResult("personality", PERSONALITY_TRAITS),
    );

    fc.assert(
      fc.property(anyResult, fc.subarray(catalogue, { minLength: 1 }), (result, release) => {
        const profile = buildMatchProfile([result], null);
        fc.pre(profile !== undefined);
        const scores = rankOccupations(profile, addProfiles(release)).map(({ score }) => score);

        expect(scores.filter((score) => !(score >= 0 && score <= 100))).toEqual([]);
        expect(scores).toEqual(scores.toSorted((first, second) => second - first));
      }),
    );
  });
});

describe("an explanation", () => {
  const artisticProfile = buildProfile("interests", buildInterests(30, 50, 95, 50, 50, 5));

  test("starts with the strongest shared interest", () => {
    const [reason] = explainMatch(artisticProfile, findOccupation("illustrator"));

    expect(reason).toEqual({ kind: "shared_interest", area: "artistic" });
  });

  test("names a weak interest that the work requires", () => {
    expect(explainMatch(artisticProfile, findOccupation("accountant"))).toContainEqual({
      kind: "required_dislike",
      area: "conventional",
    });
  });

  test("from personality names only what the student and the work share", () => {
    const profile = buildMatchProfile([PERSONALITY_RESULT], null);

    const reasons = catalogue.flatMap((occupation) => explainMatch(profile, occupation));

    expect(new Set(reasons.map(({ kind }) => kind))).toEqual(
      new Set(["shared_trait", "inferred_interest"]),
    );
  });
});
