import { type CareerList, listAllOccupations } from "@waymark/contract/careers";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCareers } from "../../hooks/careers.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useSearch } from "../../hooks/useSearch";
import { useStudentHomeHeader } from "../../hooks/useStudentSubject";
import { i18n } from "../../i18n/i18n";
import type { EmptyStateProps } from "../ui/EmptyState";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { SectionHeader } from "../ui/SectionHeader";
import { applyFilter, type CareerFilter } from "./career-filter";
import { getNoCatalogueState } from "./career-text";
import { CareerFilterChips } from "./CareerFilterChips";
import { CareerFootnotes } from "./CareerFootnotes";
import { MatchesHeader } from "./MatchesHeader";
import { OccupationRow } from "./OccupationRow";

const SEARCH_KEYS = ["title" as const];

function getEmptyState(careers: CareerList | undefined, filter: CareerFilter): EmptyStateProps {
  if (!careers?.source) return getNoCatalogueState();
  if (filter.studyLevels.length > 0) {
    return {
      icon: "school-outline",
      title: i18n.t("common.noMatchesTitle"),
      text: i18n.t("careers.noFilterMatchesText"),
    };
  }
  return {
    icon: "bookmark-outline",
    title: i18n.t("careers.noSavedTitle"),
    text: i18n.t("careers.noSavedText"),
  };
}

export function CareersScreen() {
  const { t } = useTranslation();
  const read = useCareers(useMe().id);
  const careers = read.data;
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<CareerFilter>({ view: "matches", studyLevels: [] });

  const catalogue = useMemo(() => (careers ? listAllOccupations(careers) : []), [careers]);
  const filteredOccupations = useMemo(() => applyFilter(catalogue, filter), [catalogue, filter]);
  const searchResults = useSearch(catalogue, SEARCH_KEYS, searchText);
  const isSearching = searchText.trim() !== "";

  return (
    <ListScreen
      {...useStudentHomeHeader()}
      read={read}
      items={isSearching ? searchResults : filteredOccupations}
      searchText={searchText}
      getKey={(occupation) => occupation.occupationCode}
      renderRow={(occupation) => <OccupationRow occupation={occupation} />}
      emptyState={getEmptyState(careers, filter)}
      listHeader={
        careers?.source && (
          <>
            <SearchBox
              label={t("careers.search")}
              value={searchText}
              onChangeText={setSearchText}
            />
            {isSearching ? (
              <SectionHeader title={t("careers.searchResults")} />
            ) : (
              <>
                <CareerFilterChips
                  filter={filter}
                  savedCount={catalogue.filter(({ saved }) => saved).length}
                  onChange={setFilter}
                />
                {filter.view === "matches" && <MatchesHeader careers={careers} />}
              </>
            )}
          </>
        )
      }
      listFooter={careers?.source && <CareerFootnotes source={careers.source} />}
    />
  );
}
