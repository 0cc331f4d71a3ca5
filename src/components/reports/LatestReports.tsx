import type { ReportSummary } from "@waymark/contract/reports";
import { useTranslation } from "react-i18next";

import { openStudentScreen } from "../../utils/navigation";
import { Footnote } from "../ui/Footnote";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { ReportRow } from "./ReportRow";

interface Props {
  studentId: string;
  studentName: string | undefined;
  reports: ReportSummary[];
}

export function LatestReports({ studentId, studentName, reports }: Props) {
  const { t } = useTranslation();
  if (reports.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("reports.latest")}
        action={{
          label: t("common.seeAll"),
          onPress: () => openStudentScreen("reports", studentId, studentName),
        }}
      />
      <RowGroup>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
      <Footnote text={t("results.reportsVisibility")} />
    </>
  );
}
