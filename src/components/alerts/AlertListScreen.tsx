import { useTranslation } from "react-i18next";

import { useReceivedAlerts } from "../../hooks/alerts.hooks";
import { ListScreen } from "../ui/ListScreen";
import { ReceivedAlertRow } from "./ReceivedAlertRow";

export function AlertListScreen() {
  const { t } = useTranslation();
  const read = useReceivedAlerts();
  return (
    <ListScreen
      isHome
      title={t("alerts.title")}
      subtitle={t("family.fromGuidance")}
      read={read}
      items={read.data?.items}
      getKey={(alert) => alert.id}
      renderRow={(alert) => <ReceivedAlertRow hasChildName alert={alert} />}
      emptyState={{
        icon: "notifications-outline",
        title: t("alerts.emptyTitle"),
        text: t("alerts.emptyText"),
      }}
    />
  );
}
