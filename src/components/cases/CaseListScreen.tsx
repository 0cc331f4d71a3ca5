import { CASE_STATUSES, type CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCases } from "../../hooks/cases.hooks";
import { useMe } from "../../hooks/me.hooks";
import { useSearch } from "../../hooks/useSearch";
import { Button } from "../ui/Button";
import { ChipGroup } from "../ui/ChipGroup";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { SegmentTabs } from "../ui/SegmentTabs";
import { CaseRow } from "./CaseRow";

const STATUS_FILTERS = ["active", ...CASE_STATUSES] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

const OWNER_FILTERS = ["mine", "all"] as const;
type OwnerFilter = (typeof OWNER_FILTERS)[number];

const SEARCH_KEYS: (keyof CaseSummary)[] = ["studentName", "className"];

function matchesStatus({ status }: CaseSummary, filter: StatusFilter): boolean {
  return filter === "active" ? status !== "closed" : status === filter;
}

export function CaseListScreen() {
  const { t } = useTranslation();
  const userId = useMe().id;
  const read = useCases();
  const [searchText, setSearchText] = useState("");
  const [statusFilter, setStatusFilter] = useState<StatusFilter>("active");
  const [ownerFilter, setOwnerFilter] = useState<OwnerFilter>("mine");
  const filteredCases = useMemo(
    () =>
      read.data?.items
        .filter((studentCase) => matchesStatus(studentCase, statusFilter))
        .filter((studentCase) => ownerFilter === "all" || studentCase.ownerId === userId),
    [read.data, statusFilter, ownerFilter, userId],
  );
  const shownCases = useSearch(filteredCases, SEARCH_KEYS, searchText);

  return (
    <ListScreen
      isHome
      title={t("cases.title")}
      subtitle={read.data && t("cases.count", { count: shownCases.length })}
      subheader={
        <SegmentTabs
          options={OWNER_FILTERS.map((value) => ({ value, label: t(`cases.owners.${value}`) }))}
          value={ownerFilter}
          onChange={setOwnerFilter}
        />
      }
      footer={
        <Button
          icon="add"
          label={t("cases.opening.title")}
          onPress={() => router.push("/cases/new")}
        />
      }
      read={read}
      items={shownCases}
      searchText={searchText}
      listHeader={
        <>
          <SearchBox label={t("cases.search")} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            label={t("cases.statusFilter")}
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`cases.statuses.${value}`),
            }))}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </>
      }
      getKey={(studentCase) => studentCase.id}
      renderRow={(studentCase) => <CaseRow studentCase={studentCase} />}
      emptyState={{
        icon: "folder-open-outline",
        title: t("cases.emptyTitle"),
        text: t(read.data?.items.length ? "cases.filteredText" : "cases.emptyText"),
      }}
    />
  );
}
