import { type ReportDetail, reportFieldsSchema } from "@waymark/contract/reports";
import { useTranslation } from "react-i18next";

import { useReport, useUpdateReport } from "../../hooks/reports.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useBaseVersion, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { ReportFormFields } from "./ReportFormFields";

function EditReportForm({ report }: { report: ReportDetail }) {
  const { t } = useTranslation();
  const { id, title, body } = report;
  const form = useSchemaForm(reportFieldsSchema, { title, body });
  const write = useUpdateReport();
  const version = useBaseVersion(report.version, form.formState.isDirty, write);
  return (
    <FormScreen
      title={t("reports.edit")}
      subtitle={report.studentName}
      form={form}
      write={write}
      buildRequest={(fields) => ({ params: { id }, body: { ...fields, version } })}
      submitLabel={t("reports.saveDraft")}
      successMessage={t("reports.saved")}
      version={version}
      draftKey={`report:${id}`}
    >
      <ReportFormFields control={form.control} />
    </FormScreen>
  );
}

export function EditReportScreen() {
  const { t } = useTranslation();
  const read = useReport(useRouteId());
  if (!read.data) return <ReadScreen title={t("reports.edit")} read={read} />;
  return <EditReportForm report={read.data} />;
}
