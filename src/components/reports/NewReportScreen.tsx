import type { Case } from "@waymark/contract/cases";
import { reportFieldsSchema } from "@waymark/contract/reports";
import { useTranslation } from "react-i18next";

import { useCase } from "../../hooks/cases.hooks";
import { useCreateReport } from "../../hooks/reports.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { ReportFormFields } from "./ReportFormFields";

function NewReportForm({ studentCase: { id: caseId, studentName } }: { studentCase: Case }) {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const form = useSchemaForm(reportFieldsSchema, { title: "", body: "" });
  return (
    <FormScreen
      title={t("reports.write")}
      subtitle={studentName}
      form={form}
      write={useCreateReport()}
      buildRequest={(fields) => ({ params: { id: caseId }, body: { ...fields, id } })}
      submitLabel={t("reports.saveDraft")}
      successMessage={t("reports.saved")}
      draftKey={`new-report:${caseId}`}
    >
      <ReportFormFields control={form.control} />
    </FormScreen>
  );
}

export function NewReportScreen() {
  const { t } = useTranslation();
  const read = useCase(useRouteId());
  if (!read.data) return <ReadScreen title={t("reports.write")} read={read} />;
  return <NewReportForm studentCase={read.data} />;
}
