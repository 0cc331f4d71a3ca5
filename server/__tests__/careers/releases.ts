import { INTEREST_AREAS } from "@waymark/contract/results";

/** Scores of `highScore` for `area` and `lowScore` for the other five. */
export function buildSingleInterest(area, highScore = 90, lowScore = 10) {
  return Object.fromEntries(
    INTEREST_AREAS.map((name) => [name, name === area ? highScore : lowScore]),
  );
}

/** A release with one occupation per area, whose code is the area's name. */
export function buildRelease(name = "Agency 1", areas = INTEREST_AREAS) {
  return {
    name,
    credit: { en: `Credit of ${name}` },
    occupations: areas.map((area) => ({
      code: area,
      title: { en: `${area} work`, tr: `${area} işi` },
      description: { en: `About ${area} work.` },
      tasks: { en: ["First task.", "Second task."] },
      studyLevel: "degree",
      interests: buildSingleInterest(area, 7, 1),
      traits: null,
      relatedCodes: area === "social" ? [] : ["social"],
    })),
  };
}
