import { NEUTRAL_SCORE } from "@waymark/contract/careers";
import { INTEREST_AREAS, type InterestArea, PERSONALITY_TRAITS } from "@waymark/contract/results";

import type { occupations } from "../../db/schema/careers";
import type { MatchProfile } from "./match-profile";
import { computeDotProduct, createStandardiser, normaliseVector, type Vector } from "./vectors";

const MAIN_INTEREST_COUNT = 2;

type OccupationRatings = Pick<typeof occupations.$inferSelect, "interests" | "traits">;

/** An occupation's side of the comparison. A vector is null where the agency has no ratings. */
export interface OccupationProfile {
  interestVector: Vector | null;
  traitVector: Vector | null;
  mainInterests: InterestArea[];
}

function listMainInterests({ interests }: OccupationRatings): InterestArea[] {
  if (!interests) return [];
  const areas = INTEREST_AREAS.toSorted((first, second) => interests[second] - interests[first]);
  return areas.slice(0, MAIN_INTEREST_COUNT);
}

/**
 * Standardises each rating across `release`. Most work is realistic and conventional, so raw
 * ratings would give every student the same few occupations.
 */
export function addProfiles<Occupation extends OccupationRatings>(
  release: Occupation[],
): (Occupation & OccupationProfile)[] {
  const standardiseInterests = createStandardiser(
    INTEREST_AREAS,
    release.flatMap(({ interests }) => interests ?? []),
  );
  const standardiseTraits = createStandardiser(
    PERSONALITY_TRAITS,
    release.flatMap(({ traits }) => traits ?? []),
  );
  return release.map((occupation) => {
    const { interests, traits } = occupation;
    return {
      ...occupation,
      interestVector: interests && normaliseVector(standardiseInterests(interests)),
      traitVector: traits && normaliseVector(standardiseTraits(traits)),
      mainInterests: listMainInterests(occupation),
    };
  });
}

/** From -1 to 1, or null for an occupation without interest ratings. */
function computeCorrelation(student: MatchProfile, occupation: OccupationProfile): number | null {
  if (!occupation.interestVector) return null;
  const interestCorrelation = computeDotProduct(student.interestVector, occupation.interestVector);
  if (!student.traitVector) return interestCorrelation;
  // Unknown work styles count as 0. One correlation alone would outrank most means of two.
  const traitCorrelation = occupation.traitVector
    ? computeDotProduct(student.traitVector, occupation.traitVector)
    : 0;
  return (interestCorrelation + traitCorrelation) / 2;
}

/** Best first, with a score of 0–100. Ties and unscored occupations keep their order. */
export function rankOccupations<Occupation extends OccupationProfile>(
  student: MatchProfile | undefined,
  release: Occupation[],
): { occupation: Occupation; score: number | null }[] {
  const scored = [];
  const unscored = [];
  for (const occupation of release) {
    const correlation = student ? computeCorrelation(student, occupation) : null;
    if (correlation === null) unscored.push({ occupation, score: null });
    else
      scored.push({
        occupation,
        correlation,
        score: Math.round(NEUTRAL_SCORE * (1 + correlation)),
      });
  }
  scored.sort((first, second) => second.correlation - first.correlation);
  return [...scored, ...unscored];
}
