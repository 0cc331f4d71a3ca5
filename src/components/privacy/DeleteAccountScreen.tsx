import { isStaffRole } from "@waymark/contract/common";
import { DELETION_DEADLINE_DAYS } from "@waymark/contract/privacy";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useExportData, useRequestDeletion } from "../../hooks/privacy.hooks";
import { endSession } from "../../session/session";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const exportData = useExportData();
  const requestDeletion = useRequestDeletion();

  const confirmDeletion = () =>
    requestDeletion.sendRequest(
      {},
      {
        confirmation: {
          title: t("privacy.deletion.confirmTitle"),
          message: t("privacy.deletion.confirmText"),
          confirmLabel: t("privacy.deletion.request"),
          isDestructive: true,
        },
        onSuccess: ({ dueDate }) => endSession({ kind: "deletionPending", dueDate }),
      },
    );

  return (
    <Screen
      title={t("privacy.deletion.title")}
      footer={
        <Button
          variant="danger"
          label={t("privacy.deletion.request")}
          write={requestDeletion}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          <Row
            title={t("privacy.deletion.nowTitle")}
            subtitle={t("privacy.deletion.nowText")}
            leading={<IconTile icon="log-out" />}
          />
          <Row
            title={t("privacy.deletion.pendingTitle")}
            subtitle={t("privacy.deletion.pendingText")}
            leading={<IconTile icon="hourglass" tone="warning" />}
          />
          <Row
            title={t("privacy.deletion.erasedTitle", { days: DELETION_DEADLINE_DAYS })}
            subtitle={t(`privacy.deletion.erased.${isStaffRole(role) ? "staff" : role}`)}
            leading={<IconTile icon="trash" tone="danger" />}
          />
        </RowGroup>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t("privacy.exportData")}
          write={exportData}
          onPress={() => exportData.sendRequest({})}
        />
      </ScrollBody>
    </Screen>
  );
}
