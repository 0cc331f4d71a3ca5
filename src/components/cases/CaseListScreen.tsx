import { CASE_STATUSES, type CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCases } from "../../hooks/cases.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useListFilters } from "../../hooks/useListFilters";
import { useSearch } from "../../hooks/useSearch";
import { Button } from "../ui/Button";
import { ChipGroup } from "../ui/ChipGroup";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { SegmentTabs } from "../ui/SegmentTabs";
import { CaseRow } from "./CaseRow";

const STATUS_FILTERS = ["active", ...CASE_STATUSES] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

const OWNER_FILTERS = ["mine", "all"] as const;

interface Filters {
  status: StatusFilter;
  owner: (typeof OWNER_FILTERS)[number];
  searchText: string;
}
const DEFAULT_FILTERS: Filters = { status: "active", owner: "mine", searchText: "" };

const SEARCH_KEYS: (keyof CaseSummary)[] = ["studentName", "className"];

function matchesStatus({ status }: CaseSummary, filter: StatusFilter): boolean {
  return filter === "active" ? status !== "closed" : status === filter;
}

const openNewCase = () => router.push("/cases/new");

export function CaseListScreen() {
  const { t } = useTranslation();
  const userId = useMe().id;
  const read = useCases();
  const [{ status, owner, searchText }, changeFilters] = useListFilters(DEFAULT_FILTERS);
  const matches = useSearch(read.data?.items, SEARCH_KEYS, searchText);
  const filteredMatches = matches
    .filter((studentCase) => matchesStatus(studentCase, status))
    .filter((studentCase) => owner === "all" || studentCase.ownerId === userId);
  // An empty result would suggest that the student has no case, when it is closed or a colleague's.
  const ignoresFilters =
    searchText.trim() !== "" && filteredMatches.length === 0 && matches.length > 0;
  const shownCases = ignoresFilters ? matches : filteredMatches;

  return (
    <ListScreen
      isHome
      title={t("cases.title")}
      subtitle={read.data && t("cases.count", { count: shownCases.length })}
      subheader={
        <SegmentTabs
          options={OWNER_FILTERS.map((value) => ({ value, label: t(`cases.owners.${value}`) }))}
          value={owner}
          onChange={(value) => changeFilters({ owner: value })}
        />
      }
      action={{ icon: "add", label: t("cases.opening.title"), onPress: openNewCase }}
      read={read}
      items={shownCases}
      searchText={searchText}
      listHeader={
        <>
          <SearchBox
            label={t("cases.search")}
            value={searchText}
            onChangeText={(text) => changeFilters({ searchText: text })}
          />
          <ChipGroup
            label={t("cases.statusFilter")}
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`cases.statuses.${value}`),
            }))}
            value={status}
            onChange={(value) => changeFilters({ status: value })}
          />
          {ignoresFilters && (
            <Footnote icon="information-circle-outline" text={t("cases.outsideFilters")} />
          )}
        </>
      }
      getKey={(studentCase) => studentCase.id}
      renderRow={(studentCase) => <CaseRow studentCase={studentCase} />}
      emptyState={{
        icon: "folder-open-outline",
        title: t("cases.emptyTitle"),
        text: t(read.data?.items.length ? "cases.filteredText" : "cases.emptyText"),
        children: status === "active" && (
          <Button icon="add" label={t("cases.opening.title")} onPress={openNewCase} />
        ),
      }}
    />
  );
}
