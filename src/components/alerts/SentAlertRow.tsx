import type { Alert } from "@waymark/contract/alerts";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { ALERT_KIND_STYLES } from "./alert-kinds";

interface Props {
  alert: Alert;
  /** For a list that covers more than one student. */
  hasStudentName?: boolean;
}

export function SentAlertRow({ alert, hasStudentName }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      title={alert.title || alert.text}
      titleLineCount={2}
      subtitle={joinDetails(
        hasStudentName && alert.studentName,
        t("alerts.acknowledgedCount", {
          count: alert.recipients.length,
          acknowledgedCount: alert.recipients.filter((recipient) => recipient.acknowledgedAt)
            .length,
        }),
      )}
      leading={<IconTile {...ALERT_KIND_STYLES[alert.kind]} />}
      onPress={() => router.push(`/sent/alerts/${alert.id}`)}
    />
  );
}
