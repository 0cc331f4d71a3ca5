import { useTranslation } from "react-i18next";

import { useActionItems } from "../../hooks/action-items.hooks";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { ActionItemRow } from "./ActionItemRow";

export function ActionItemListScreen() {
  const { t } = useTranslation();
  const read = useActionItems();
  return (
    <ListScreen
      title={t("actionItems.title")}
      subtitle={t("actionItems.assignedToYou")}
      read={read}
      items={read.data?.items}
      getKey={(item) => item.id}
      renderRow={(item) => <ActionItemRow item={item} />}
      listFooter={<Footnote text={t("actionItems.ownVisibility")} />}
      emptyState={{
        icon: "checkbox-outline",
        title: t("actionItems.emptyTitle"),
        text: t("actionItems.emptyText"),
      }}
    />
  );
}
