import { useTranslation } from "react-i18next";

import { useChildren } from "../../hooks/family.hooks";
import { useMe } from "../../hooks/me.hooks";
import { selectChild, useChildStore } from "../../store/child.store";
import { joinDetails } from "../../utils/format";
import { getFirstName } from "../../utils/names";
import { ChipGroup } from "../ui/ChipGroup";
import { EmptyState } from "../ui/EmptyState";
import { ReadScreen } from "../ui/ReadScreen";
import { ChildOverview } from "./ChildOverview";

export function ChildrenScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const selectedChildId = useChildStore((state) => state.selectedChildId);
  return (
    <ReadScreen
      isHome
      title={me.displayName}
      subtitle={joinDetails(t("common.roles.parent"), me.school.name)}
      read={useChildren()}
    >
      {({ items }) => {
        const child = items.find(({ id }) => id === selectedChildId) ?? items[0];
        if (!child)
          return (
            <EmptyState
              icon="people-outline"
              title={t("family.emptyTitle")}
              text={t("family.emptyText")}
            />
          );
        const options = items.map(({ id, displayName, className }) => ({
          value: id,
          label: joinDetails(getFirstName(displayName), className),
        }));
        return (
          <>
            <ChipGroup
              label={t("family.child")}
              options={options}
              value={child.id}
              onChange={selectChild}
            />
            <ChildOverview child={child} />
          </>
        );
      }}
    </ReadScreen>
  );
}
