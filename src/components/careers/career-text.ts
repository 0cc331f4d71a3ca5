import type { MatchBasis, OccupationSummary } from "@waymark/contract/careers";

import { getLocale, i18n } from "../../i18n/i18n";
import { capitaliseText, joinDetails } from "../../utils/format";
import type { EmptyStateProps } from "../ui/EmptyState";

/** As in "Creating, investigating · Degree". */
export function describeOccupation({ mainInterests, studyLevel }: OccupationSummary): string {
  const areaNames = mainInterests.map((area) => i18n.t(`traits.interests.${area}.name`));
  return joinDetails(
    capitaliseText(areaNames.join(", ").toLocaleLowerCase(getLocale())),
    studyLevel && i18n.t(`careers.studyLevels.${studyLevel}.name`),
  );
}

/** Personality predicts too little for its ranking to be called matches. */
export function getRankingTitle(basis: MatchBasis | null): string {
  return i18n.t(basis === "personality" ? "careers.ideasToExplore" : "careers.topMatches");
}

export function getNoCatalogueState(): EmptyStateProps {
  return {
    icon: "compass-outline",
    title: i18n.t("careers.noCatalogueTitle"),
    text: i18n.t("careers.noCatalogueText"),
  };
}
