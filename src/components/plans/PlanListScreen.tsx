import type { PlanSummary } from "@waymark/contract/plans";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { usePlans } from "../../hooks/plans.hooks";
import { useListFilters } from "../../hooks/useListFilters";
import { useSearch } from "../../hooks/useSearch";
import { joinDetails } from "../../utils/format";
import { Button } from "../ui/Button";
import { ChipGroup } from "../ui/ChipGroup";
import { ListScreen } from "../ui/ListScreen";
import { SearchBox } from "../ui/SearchBox";
import { PlanRow } from "./PlanRow";

const VIEWS = ["mine", "active", "ended"] as const;

interface Filters {
  view: (typeof VIEWS)[number];
  searchText: string;
}
const DEFAULT_FILTERS: Filters = { view: "mine", searchText: "" };

const SEARCH_KEYS: (keyof PlanSummary)[] = ["studentName", "className", "authorName", "goals"];

const openNewPlan = () => router.push("/plans/new");

export function PlanListScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const [{ view, searchText }, changeFilters] = useListFilters(DEFAULT_FILTERS);
  const read = usePlans(view === "ended" ? "ended" : "active");
  const matches = useSearch(read.data?.items, SEARCH_KEYS, searchText);
  return (
    <ListScreen
      isHome
      title={t("navigation.tabs.plans")}
      subtitle={joinDetails(me.displayName, me.school.name)}
      action={{ icon: "add", label: t("plans.newPlan"), onPress: openNewPlan }}
      read={read}
      items={view === "mine" ? matches.filter((plan) => plan.authorId === me.id) : matches}
      searchText={searchText}
      listHeader={
        <>
          <SearchBox
            label={t("plans.search")}
            value={searchText}
            onChangeText={(text) => changeFilters({ searchText: text })}
          />
          <ChipGroup
            label={t("plans.show")}
            options={VIEWS.map((value) => ({ value, label: t(`plans.filters.${value}`) }))}
            value={view}
            onChange={(value) => changeFilters({ view: value })}
          />
        </>
      }
      getKey={(plan) => plan.id}
      renderRow={(plan) => <PlanRow plan={plan} />}
      emptyState={{
        icon: "clipboard-outline",
        title: t(`plans.emptyTitles.${view}`),
        text: t("plans.emptyText"),
        children: view !== "ended" && (
          <Button icon="add" label={t("plans.newPlan")} onPress={openNewPlan} />
        ),
      }}
    />
  );
}
