import type { Case } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { CaseReportRow } from "../reports/CaseReportRow";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

export function CaseReportTab({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  const userId = useMe().id;
  const { id, status, reports } = studentCase;
  const hasOwnDraft = reports.some(
    (report) => report.status === "draft" && report.authorId === userId,
  );
  const openReportForm = () => router.push(`/cases/${id}/reports/new`);
  return (
    <>
      <SectionHeader title={t("reports.title")} />
      <RowGroup emptyText={t("reports.caseEmptyText")}>
        {reports.map((report) => (
          <CaseReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
      {status !== "closed" && !hasOwnDraft && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t("reports.write")}
          onPress={openReportForm}
        />
      )}
      <Footnote text={t("reports.caseVisibility")} />
    </>
  );
}
