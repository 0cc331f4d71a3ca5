import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useOverview } from "../../hooks/overview.hooks";
import { ReadScreen } from "../ui/ReadScreen";
import { GroupDetails } from "./GroupDetails";
import { findGroup } from "./groups";

/** One reply covers the school and every grade and class, so drilling down paints from the cache. */
export function OverviewScreen() {
  const { t } = useTranslation();
  const { school } = useMe();
  const params = useLocalSearchParams<{ group?: string }>();
  const read = useOverview();
  const group = read.data && findGroup(read.data, school.name, params.group);
  return (
    <ReadScreen title={t("overview.title")} subtitle={group?.name} read={read}>
      {({ dates }) => group && <GroupDetails group={group} dates={dates} />}
    </ReadScreen>
  );
}
