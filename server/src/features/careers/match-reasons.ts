import type { MatchReason } from "@waymark/contract/careers";
import { INTEREST_AREAS, PERSONALITY_TRAITS } from "@waymark/contract/results";

import type { MatchProfile } from "./match-profile";
import type { OccupationProfile } from "./matching";
import type { Vector } from "./vectors";

/** A smaller component of a normalised vector is too close to the mean to call high or low. */
const MIN_COMPONENT = 0.15;

/** The dimensions that stand out on both sides, by descending share of the correlation. */
function listNotableDimensions<Name>(names: readonly Name[], student: Vector, occupation: Vector) {
  return names
    .flatMap((name, index) => {
      const studentValue = student[index] ?? 0;
      const occupationValue = occupation[index] ?? 0;
      if (Math.min(Math.abs(studentValue), Math.abs(occupationValue)) < MIN_COMPONENT) return [];
      return {
        name,
        isStudentHigh: studentValue > 0,
        isOccupationHigh: occupationValue > 0,
        weight: Math.abs(studentValue * occupationValue),
      };
    })
    .sort((first, second) => second.weight - first.weight);
}

function compareVectors<Name>(names: readonly Name[], student: Vector, occupation: Vector | null) {
  const dimensions = occupation ? listNotableDimensions(names, student, occupation) : [];
  const listNames = (predicate: (dimension: (typeof dimensions)[number]) => boolean) =>
    dimensions.filter(predicate).map(({ name }) => name);
  return {
    highInBoth: listNames((dimension) => dimension.isStudentHigh && dimension.isOccupationHigh),
    lowInBoth: listNames((dimension) => !dimension.isStudentHigh && !dimension.isOccupationHigh),
    highInOccupationOnly: listNames(
      (dimension) => !dimension.isStudentHigh && dimension.isOccupationHigh,
    ),
  };
}

/** The largest terms of the correlation behind a score. */
export function explainMatch(student: MatchProfile, occupation: OccupationProfile): MatchReason[] {
  const areas = compareVectors(INTEREST_AREAS, student.interestVector, occupation.interestVector);

  if (student.traitVector) {
    // Personality predicts too little to justify telling a student that they lack a trait.
    const traits = compareVectors(PERSONALITY_TRAITS, student.traitVector, occupation.traitVector);
    return [
      ...traits.highInBoth.map((trait) => ({ kind: "shared_trait" as const, trait })),
      ...areas.highInBoth.map((area) => ({ kind: "inferred_interest" as const, area })),
    ];
  }

  return [
    ...areas.highInBoth.map((area) => ({ kind: "shared_interest" as const, area })),
    ...areas.lowInBoth.slice(0, 1).map((area) => ({ kind: "avoided_dislike" as const, area })),
    ...areas.highInOccupationOnly
      .slice(0, 1)
      .map((area) => ({ kind: "required_dislike" as const, area })),
  ];
}
