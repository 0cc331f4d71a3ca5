import type { Locale } from "@waymark/contract/locale";
import type { CareersSectionData } from "@waymark/contract/profile-sections/careers";

import { listCareers } from "../../careers/careers.service";

const TOP_MATCH_COUNT = 5;

export async function getCareersSection(
  studentId: string,
  locale: Locale,
): Promise<CareersSectionData> {
  const { items, otherOccupations, basis, source } = await listCareers(studentId, locale);
  const matches = items.map(({ studentId: _studentId, ...summary }) => summary);
  return {
    topMatches: matches.slice(0, TOP_MATCH_COUNT),
    savedMatches: [...matches, ...otherOccupations].filter(({ saved }) => saved),
    basis,
    source,
  };
}
