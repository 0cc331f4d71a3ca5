import type { Alert } from "@waymark/contract/alerts";
import { useTranslation } from "react-i18next";

import { useAcknowledgeAlert, useReadReceipt, useReceivedAlert } from "../../hooks/alerts.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { formatDate } from "../../utils/format";
import { AskToMeetLinks } from "../requests/AskToMeetLinks";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { AlertCard } from "./AlertCard";

function AcknowledgeButton({ alert: { id, version } }: { alert: Alert }) {
  const { t } = useTranslation();
  const write = useAcknowledgeAlert();
  return (
    <Button
      icon="checkmark"
      label={t("alerts.acknowledge")}
      write={write}
      onPress={() =>
        write.sendRequest(
          { params: { id }, body: { version } },
          { successMessage: t("alerts.acknowledgedToast") },
        )
      }
    />
  );
}

export function AlertScreen() {
  const { t } = useTranslation();
  const read = useReceivedAlert(useRouteId());
  useReadReceipt(read.data);
  return (
    <ReadScreen
      title={t("family.kinds.alert.name")}
      subtitle={read.data?.studentName}
      read={read}
      footer={read.data?.acknowledgedAt === null && <AcknowledgeButton alert={read.data} />}
    >
      {(alert) => (
        <>
          <AlertCard alert={alert} />
          {alert.acknowledgedAt ? (
            <Notice
              tone="success"
              icon="checkmark-circle"
              title={t("alerts.youAcknowledged")}
              text={formatDate(alert.acknowledgedAt, "dateTime")}
            />
          ) : (
            <Footnote icon="information-circle-outline" text={t("alerts.acknowledgeHint")} />
          )}
          <Footnote text={t("alerts.parentVisibility")} />
          <AskToMeetLinks studentId={alert.studentId} studentName={alert.studentName} />
        </>
      )}
    </ReadScreen>
  );
}
