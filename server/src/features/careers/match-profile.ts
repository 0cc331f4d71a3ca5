import type { InterestRatings, MatchBasis } from "@waymark/contract/careers";
import {
  INTEREST_AREAS,
  type InterestArea,
  PERSONALITY_TRAITS,
  type PersonalityTrait,
  type Scores,
  type TestKind,
  type TestResult,
} from "@waymark/contract/results";

import { computeDotProduct, computeRange, normaliseVector, type Vector } from "./vectors";

// A correlation ignores how far apart the scores are, so it would turn a nearly flat result,
// or one with two scores, into confident matches.
const MIN_SCORE_COUNT = 3;
const MIN_SCORE_RANGE = 5;

/** Ages 13–18 in the `bfi` data set of the R package psych, scaled to 0–100. */
export const TRAIT_NORMS: Record<PersonalityTrait, { mean: number; deviation: number }> = {
  openness: { mean: 71.4, deviation: 14.9 },
  conscientiousness: { mean: 59.1, deviation: 19.0 },
  extraversion: { mean: 59.3, deviation: 21.1 },
  agreeableness: { mean: 66.4, deviation: 19.5 },
  emotional_stability: { mean: 52.3, deviation: 23.5 },
};

/** Correlations from Larson, Rottinghaus and Borgen (2002). */
const TRAIT_LINKS: Record<InterestArea, Partial<Record<PersonalityTrait, number>>> = {
  realistic: {},
  investigative: { openness: 0.28 },
  artistic: { openness: 0.48 },
  social: { extraversion: 0.31, agreeableness: 0.19 },
  enterprising: { extraversion: 0.41 },
  conventional: {},
};

/** A student's side of the comparison, as normalised vectors. */
export interface MatchProfile {
  basis: MatchBasis;
  /** Inferred through `TRAIT_LINKS` when the basis is personality. */
  interestVector: Vector;
  /** Present only when the basis is personality. */
  traitVector?: Vector;
}

function isInformative(scores: (number | undefined)[]): boolean {
  const knownScores = scores.filter((score) => score !== undefined);
  return knownScores.length >= MIN_SCORE_COUNT && computeRange(knownScores) >= MIN_SCORE_RANGE;
}

function buildPreferenceProfile(ratings: InterestRatings | null): MatchProfile | undefined {
  if (!ratings) return undefined;
  const areaRatings = INTEREST_AREAS.map((area) => ratings[area]);
  if (computeRange(areaRatings) === 0) return undefined;
  return { basis: "preferences", interestVector: normaliseVector(areaRatings) };
}

function buildInterestProfile(scores: Scores): MatchProfile | undefined {
  const areaScores = INTEREST_AREAS.map((area) => scores[area]);
  if (!isInformative(areaScores)) return undefined;
  return { basis: "interests", interestVector: normaliseVector(areaScores) };
}

function inferInterests(traitZScores: Vector): Vector {
  return INTEREST_AREAS.map((area) => {
    const weights = PERSONALITY_TRAITS.map((trait) => TRAIT_LINKS[area][trait] ?? 0);
    return computeDotProduct(weights, traitZScores);
  });
}

function compareWithNorm(trait: PersonalityTrait, score: number | undefined) {
  if (score === undefined) return undefined;
  const { mean, deviation } = TRAIT_NORMS[trait];
  return { score, difference: score - mean, zScore: (score - mean) / deviation };
}

function buildPersonalityProfile(scores: Scores): MatchProfile | undefined {
  const traits = PERSONALITY_TRAITS.map((trait) => compareWithNorm(trait, scores[trait]));
  if (!isInformative(traits.map((trait) => trait?.score))) return undefined;
  // Scores that follow the norms are flat once they are standardised.
  if (!isInformative(traits.map((trait) => trait?.difference))) return undefined;
  return {
    basis: "personality",
    interestVector: normaliseVector(inferInterests(traits.map((trait) => trait?.zScore ?? 0))),
    traitVector: normaliseVector(traits.map((trait) => trait?.zScore)),
  };
}

/** `results` are newest first. Returns undefined when there is nothing to rank by. */
export function buildMatchProfile(
  results: Pick<TestResult, "kind" | "scores">[],
  ratings: InterestRatings | null,
): MatchProfile | undefined {
  const getLatestScores = (kind: TestKind) =>
    results.find((result) => result.kind === kind)?.scores ?? {};
  return (
    buildPreferenceProfile(ratings) ??
    buildInterestProfile(getLatestScores("interests")) ??
    buildPersonalityProfile(getLatestScores("personality"))
  );
}
