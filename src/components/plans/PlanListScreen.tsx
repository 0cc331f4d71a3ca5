import type { PlanSummary } from "@waymark/contract/plans";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { usePlans } from "../../hooks/plans.hooks";
import { useSearch } from "../../hooks/useSearch";
import { joinDetails } from "../../utils/format";
import { Button } from "../ui/Button";
import { ChipGroup } from "../ui/ChipGroup";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { PlanRow } from "./PlanRow";

const FILTERS = ["mine", "active", "ended"] as const;
type Filter = (typeof FILTERS)[number];

const SEARCH_KEYS: (keyof PlanSummary)[] = ["studentName", "className", "authorName", "goals"];

const openNewPlan = () => router.push("/plans/new");

export function PlanListScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const [filter, setFilter] = useState<Filter>("mine");
  const [searchText, setSearchText] = useState("");
  const read = usePlans(filter === "ended" ? "ended" : "active");
  const matches = useSearch(read.data?.items, SEARCH_KEYS, searchText);
  return (
    <ListScreen
      isHome
      title={t("navigation.tabs.plans")}
      subtitle={joinDetails(me.displayName, me.school.name)}
      action={{ icon: "add", label: t("plans.newPlan"), onPress: openNewPlan }}
      read={read}
      items={filter === "mine" ? matches.filter((plan) => plan.authorId === me.id) : matches}
      searchText={searchText}
      listHeader={
        <>
          <SearchBox label={t("plans.search")} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            label={t("plans.show")}
            options={FILTERS.map((value) => ({ value, label: t(`plans.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      getKey={(plan) => plan.id}
      renderRow={(plan) => <PlanRow plan={plan} />}
      emptyState={{
        icon: "clipboard-outline",
        title: t(`plans.emptyTitles.${filter}`),
        text: t("plans.emptyText"),
        children: filter !== "ended" && (
          <Button icon="add" label={t("plans.newPlan")} onPress={openNewPlan} />
        ),
      }}
    />
  );
}
