import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useSeatingPlans } from "../../hooks/seating.hooks";
import { formatRelativeDay, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { ListScreen } from "../ui/ListScreen";
import { Row } from "../ui/Row";
import { formatGrid } from "./seating-text";

const openNewLayout = () => router.push("/seating/new");

export function SeatingListScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const read = useSeatingPlans();
  return (
    <ListScreen
      isHome
      title={t("seating.title")}
      subtitle={joinDetails(me.displayName, me.school.name)}
      action={{ icon: "add", label: t("seating.newLayout"), onPress: openNewLayout }}
      read={read}
      items={read.data?.items}
      getKey={(plan) => plan.id}
      renderRow={(plan) => (
        <Row
          title={joinDetails(plan.className, formatGrid(plan))}
          subtitle={joinDetails(
            plan.authorId === me.id ? t("common.you") : formatStaffName(plan.authorName),
            t("seating.savedOn", { day: formatRelativeDay(plan.updatedAt) }),
          )}
          leading={<IconTile icon="grid" />}
          pill={plan.authorId !== me.id && { tone: "neutral", text: t("seating.readOnly") }}
          onPress={() => router.push(`/seating/${plan.id}`)}
        />
      )}
      emptyState={{
        icon: "grid-outline",
        title: t("seating.emptyTitle"),
        text: t("seating.emptyText"),
        children: <Button icon="add" label={t("seating.newLayout")} onPress={openNewLayout} />,
      }}
    />
  );
}
