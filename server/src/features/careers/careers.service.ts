import {
  type CareerDetail,
  type CareerList,
  type OccupationSummary,
  selectMatches,
} from "@waymark/contract/careers";
import type { Locale } from "@waymark/contract/locale";

import { ACCESS_DENIED, HttpError } from "../../http/errors";
import { buildSinglePage } from "../../http/pagination";
import { listResults } from "../students/results.queries";
import { findRatings, listSavedCodes } from "./careers.queries";
import { describeSource, getCatalogue, type Occupation, pickTranslation } from "./catalogue";
import { buildMatchProfile } from "./match-profile";
import { explainMatch } from "./match-reasons";
import { rankOccupations } from "./matching";

interface RankedOccupation {
  occupation: Occupation;
  score: number | null;
}

/** Computed on each read and never stored, so it always follows the latest results. */
async function rankCatalogue(studentId: string, locale: Locale) {
  const [catalogue, results, ratings, savedCodes] = await Promise.all([
    getCatalogue(),
    listResults(studentId),
    findRatings(studentId),
    listSavedCodes(studentId),
  ]);
  const profile = buildMatchProfile(results, ratings);
  const buildSummary = ({ occupation, score }: RankedOccupation): OccupationSummary => ({
    occupationCode: occupation.code,
    title: pickTranslation(occupation.title, locale) ?? occupation.code,
    score,
    saved: savedCodes.has(occupation.code),
    studyLevel: occupation.studyLevel,
    mainInterests: occupation.mainInterests,
  });
  return {
    release: catalogue?.release,
    current: rankOccupations(profile, catalogue?.currentOccupations ?? []),
    retired: catalogue?.retiredOccupations.map((occupation) => ({ occupation, score: null })) ?? [],
    profile,
    ratings,
    buildSummary,
  };
}

export async function listCareers(studentId: string, locale: Locale): Promise<CareerList> {
  const ranking = await rankCatalogue(studentId, locale);
  const summaries = [
    ...ranking.current.map(ranking.buildSummary),
    ...ranking.retired.map(ranking.buildSummary).filter(({ saved }) => saved),
  ];
  const matches = selectMatches(summaries);
  return {
    ...buildSinglePage(matches.map((match) => ({ studentId, ...match }))),
    otherOccupations: summaries.slice(matches.length),
    basis: ranking.profile?.basis ?? null,
    ratings: ranking.ratings,
    source: ranking.release ? describeSource(ranking.release, locale) : null,
  };
}

export async function getCareer(
  studentId: string,
  occupationCode: string,
  locale: Locale,
): Promise<CareerDetail> {
  const { release, current, retired, profile, buildSummary } = await rankCatalogue(
    studentId,
    locale,
  );
  const match = [...current, ...retired].find(
    ({ occupation }) => occupation.code === occupationCode,
  );
  if (!match) throw new HttpError(ACCESS_DENIED);

  const { occupation } = match;
  const isRetired = occupation.releaseId !== release?.id;
  return {
    studentId,
    ...buildSummary(match),
    description: pickTranslation(occupation.description, locale) ?? "",
    tasks: pickTranslation(occupation.tasks, locale) ?? [],
    basis: profile?.basis ?? null,
    reasons: profile && !isRetired ? explainMatch(profile, occupation) : [],
    related: current
      .filter((candidate) => occupation.relatedCodes.includes(candidate.occupation.code))
      .map(buildSummary),
    isRetired,
    source: describeSource(occupation.release, locale),
  };
}
