import type { Alert } from "@waymark/contract/alerts";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { i18n } from "../../i18n/i18n";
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

function buildPendingPill({ readAt, acknowledgedAt }: Alert): PillProps | null {
  if (acknowledgedAt) return null;
  return readAt
    ? { text: i18n.t("alerts.toAcknowledge"), tone: "warning" }
    : { text: i18n.t("alerts.new"), tone: "danger" };
}

export function ReceivedAlertRow({ alert, hasChildName }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      title={alert.title || alert.text}
      titleLineCount={2}
      subtitle={joinDetails(
        hasChildName && getFirstName(alert.studentName),
        t(`alerts.kinds.${alert.kind}`),
        capitaliseText(formatRelativeDay(alert.createdAt)),
        alert.acknowledgedAt && t("alerts.acknowledged"),
      )}
      leading={<IconTile {...ALERT_KIND_STYLES[alert.kind]} />}
      pill={buildPendingPill(alert)}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    />
  );
}
