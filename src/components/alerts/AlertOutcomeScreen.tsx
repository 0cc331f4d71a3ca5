import type { AlertRecipient } from "@waymark/contract/alerts";
import { useTranslation } from "react-i18next";

import { useAlert, useDeleteAlert } from "../../hooks/alerts.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { formatDate } from "../../utils/format";
import { OutcomeScreen } from "../sent/OutcomeScreen";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { AlertCard } from "./AlertCard";

function RecipientRow({ recipient }: { recipient: AlertRecipient }) {
  const { t } = useTranslation();
  const { displayName, readAt, acknowledgedAt } = recipient;
  const lines = [
    readAt ? t("alerts.readAt", { time: formatDate(readAt, "dateTime") }) : t("alerts.unread"),
    acknowledgedAt
      ? t("alerts.acknowledgedAt", { time: formatDate(acknowledgedAt, "dateTime") })
      : t("alerts.notAcknowledged"),
  ];
  return (
    <Row
      title={displayName}
      subtitle={lines.join("\n")}
      leading={
        acknowledgedAt ? (
          <IconTile icon="checkmark-done" tone="success" />
        ) : (
          <IconTile icon={readAt ? "mail-open" : "mail-unread"} tone="warning" />
        )
      }
    />
  );
}

export function AlertOutcomeScreen() {
  const { t } = useTranslation();
  return (
    <OutcomeScreen kind="alert" read={useAlert(useRouteId())} deleteWrite={useDeleteAlert()}>
      {(alert) => (
        <>
          <AlertCard alert={alert} />
          <SectionHeader title={t("alerts.fields.recipients")} />
          <RowGroup emptyText={t("alerts.noParentsTitle")}>
            {alert.recipients.map((recipient) => (
              <RecipientRow key={recipient.parentId} recipient={recipient} />
            ))}
          </RowGroup>
        </>
      )}
    </OutcomeScreen>
  );
}
