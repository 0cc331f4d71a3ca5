import { type ReportDetail, reportRecipientsSchema } from "@waymark/contract/reports";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReport, useShareReport } from "../../hooks/reports.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { CheckboxListField } from "../form/CheckboxListField";
import { FormScreen } from "../form/FormScreen";
import { Footnote } from "../ui/Footnote";
import { ReadScreen } from "../ui/ReadScreen";

function ShareReportForm({ report: { id, studentName, family } }: { report: ReportDetail }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportRecipientsSchema, {
    recipientIds: family.filter((member) => member.isRecipient).map((member) => member.id),
  });
  const recipientIds = useWatch({ control: form.control, name: "recipientIds" });
  const names = family
    .filter((member) => recipientIds.includes(member.id))
    .map((member) => member.displayName)
    .join(", ");
  return (
    <FormScreen
      title={t("reports.shareWithFamily")}
      subtitle={studentName}
      form={form}
      write={useShareReport()}
      buildRequest={(body) => ({ params: { id }, body })}
      submitLabel={t("reports.share")}
      confirmation={{
        title: t("reports.shareTitle"),
        message: t("reports.shareText", { names }),
        confirmLabel: t("reports.share"),
      }}
      successMessage={t("reports.shared")}
    >
      <CheckboxListField
        control={form.control}
        name="recipientIds"
        label={t("reports.recipients")}
        options={family.map((member) => ({
          value: member.id,
          label: member.displayName,
          description: t(`common.roles.${member.role}`),
        }))}
      />
      <Footnote text={t("reports.caseVisibility")} />
    </FormScreen>
  );
}

export function ShareReportScreen() {
  const { t } = useTranslation();
  const read = useReport(useRouteId());
  if (!read.data) return <ReadScreen title={t("reports.shareWithFamily")} read={read} />;
  return <ShareReportForm report={read.data} />;
}
