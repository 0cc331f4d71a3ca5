import type { ReportDetail } from "@waymark/contract/reports";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useWithdrawReport } from "../../hooks/reports.hooks";
import { getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

/** Who can read a final case report, with the counsellor's controls to share and withdraw it. */
export function ReportSharing({ report: { id, family } }: { report: ReportDetail }) {
  const { t } = useTranslation();
  const withdrawal = useWithdrawReport();
  const recipients = family.filter((member) => member.isRecipient);
  const isShared = recipients.length > 0;

  const openShareForm = () => router.push(`/reports/${id}/share`);
  const withdrawReport = () =>
    withdrawal.sendRequest(
      { params: { id } },
      {
        confirmation: {
          title: t("reports.withdrawTitle"),
          message: t("reports.withdrawText"),
          confirmLabel: t("reports.withdraw"),
          isDestructive: true,
        },
        successMessage: t("reports.withdrawn"),
      },
    );

  return (
    <>
      <SectionHeader
        title={t("reports.sharedWith")}
        action={isShared && { label: t("reports.changeRecipients"), onPress: openShareForm }}
      />
      <RowGroup emptyText={t("reports.notShared")}>
        {recipients.map((recipient) => (
          <Row
            key={recipient.id}
            title={recipient.displayName}
            subtitle={t(`common.roles.${recipient.role}`)}
            leading={<Avatar text={getInitials(recipient.displayName)} />}
          />
        ))}
      </RowGroup>
      {isShared ? (
        <Button
          variant="secondaryDanger"
          label={t("reports.withdraw")}
          write={withdrawal}
          onPress={withdrawReport}
        />
      ) : (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t("reports.shareWithFamily")}
          onPress={openShareForm}
        />
      )}
    </>
  );
}
