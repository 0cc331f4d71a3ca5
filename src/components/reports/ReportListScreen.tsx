import { useTranslation } from "react-i18next";

import { useReports } from "../../hooks/reports.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { ReportRow } from "./ReportRow";

export function ReportListScreen() {
  const { t } = useTranslation();
  const { studentId, header } = useStudentSubject(t("reports.title"));
  const read = useReports(studentId);
  return (
    <ListScreen
      {...header}
      read={read}
      items={read.data?.items}
      getKey={(report) => report.id}
      renderRow={(report) => <ReportRow report={report} />}
      listFooter={<Footnote text={t("results.reportsVisibility")} />}
      emptyState={{
        icon: "document-text-outline",
        title: t("reports.emptyTitle"),
        text: t("reports.emptyText"),
      }}
    />
  );
}
