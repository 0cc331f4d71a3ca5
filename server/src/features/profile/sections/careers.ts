import { listAllOccupations } from "@waymark/contract/careers";
import type { Locale } from "@waymark/contract/locale";
import type { CareersSectionData } from "@waymark/contract/profile-sections/careers";

import { listCareers } from "../../careers/careers.service";

const TOP_MATCH_COUNT = 5;

export async function getCareersSection(
  studentId: string,
  locale: Locale,
): Promise<CareersSectionData> {
  const careers = await listCareers(studentId, locale);
  return {
    topMatches: careers.items.slice(0, TOP_MATCH_COUNT),
    savedMatches: listAllOccupations(careers).filter(({ saved }) => saved),
    basis: careers.basis,
    source: careers.source,
  };
}
