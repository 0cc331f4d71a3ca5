import { type OccupationSummary, selectMatches, type StudyLevel } from "@waymark/contract/careers";

import { compareText } from "../../utils/format";

export interface CareerFilter {
  view: "matches" | "saved";
  /** Empty for any level. */
  studyLevels: StudyLevel[];
}

/** Filters the whole ranked catalogue, so that each study level has its own best matches. */
export function applyFilter(
  catalogue: OccupationSummary[],
  { view, studyLevels }: CareerFilter,
): OccupationSummary[] {
  const candidates = catalogue.filter(
    ({ studyLevel }) =>
      studyLevels.length === 0 || (studyLevel && studyLevels.includes(studyLevel)),
  );
  if (view === "saved") return candidates.filter(({ saved }) => saved);
  const isRanked = catalogue.some(({ score }) => score !== null);
  return isRanked
    ? selectMatches(candidates)
    : candidates.sort((first, second) => compareText(first.title, second.title));
}
