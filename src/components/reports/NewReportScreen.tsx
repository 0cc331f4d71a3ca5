import { reportFieldsSchema } from "@waymark/contract/reports";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCreateReport } from "../../hooks/reports.hooks";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { ReportFormFields } from "./ReportFormFields";

export function NewReportScreen() {
  const { t } = useTranslation();
  const { id: caseId, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const id = useNewRecordId();
  const form = useSchemaForm(reportFieldsSchema, { title: "", body: "" });
  return (
    <FormScreen
      title={t("reports.write")}
      subtitle={name}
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
