import type { Alert } from "@waymark/contract/alerts";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { capitaliseText, formatRelativeDay, joinDetails } from "../../utils/format";
import { getFirstName } from "../../utils/names";
import { IconTile } from "../ui/IconTile";
import type { PillProps } from "../ui/Pill";
import { Row } from "../ui/Row";
import { ALERT_KIND_STYLES } from "./alert-kinds";

interface Props {
  alert: Alert;
  /** For a list that covers more than one child. */
  hasChildName?: boolean;
}

export function ReceivedAlertRow({ alert, hasChildName }: Props) {
  const { t } = useTranslation();
  const pendingPill: PillProps = alert.readAt
    ? { text: t("alerts.toAcknowledge"), tone: "warning" }
    : { text: t("alerts.new"), tone: "danger" };
  return (
    <Row
      title={alert.title || alert.text}
      titleLineCount={2}
      subtitle={joinDetails(
        hasChildName && getFirstName(alert.studentName),
        t(`alerts.kinds.${alert.kind}`),
        alert.acknowledgedAt
          ? t("alerts.acknowledged")
          : capitaliseText(formatRelativeDay(alert.createdAt)),
      )}
      leading={<IconTile {...ALERT_KIND_STYLES[alert.kind]} />}
      pill={!alert.acknowledgedAt && pendingPill}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    />
  );
}
