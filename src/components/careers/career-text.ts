import type { MatchBasis } from "@waymark/contract/careers";

import { i18n } from "../../i18n/i18n";
import type { EmptyStateProps } from "../ui/EmptyState";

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
