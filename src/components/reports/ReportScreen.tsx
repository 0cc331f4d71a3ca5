import type { ReportDetail } from "@waymark/contract/reports";
import { useTranslation } from "react-i18next";

import { useDeleteReport, useReport, useShareReportPdf } from "../../hooks/reports.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { colors } from "../../theme";
import { formatDate, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { buildDeleteAction } from "../form/delete-action";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import type { HeaderProps } from "../ui/Header";
import { ReadScreen } from "../ui/ReadScreen";
import { DraftReportButtons } from "./DraftReportButtons";
import { ReportSharing } from "./ReportSharing";

/** A final report can be shared as a PDF, and a draft can be deleted by its author. */
function useHeaderAction(report: ReportDetail | undefined): HeaderProps["action"] {
  const { t } = useTranslation();
  const pdfShare = useShareReportPdf();
  const deletion = useDeleteReport();
  if (!report) return false;
  if (report.status === "final") {
    const sharePdf = () => pdfShare.sendRequest({ params: { id: report.id } });
    return {
      icon: "share-outline",
      label: t("reports.sharePdf"),
      write: pdfShare,
      onPress: sharePdf,
    };
  }
  return report.canEdit && buildDeleteAction("reports", deletion, report.id);
}

export function ReportScreen() {
  const { t } = useTranslation();
  const read = useReport(useRouteId());
  return (
    <ReadScreen
      title={t("reports.report")}
      subtitle={
        read.data &&
        joinDetails(
          read.data.status === "draft" && t("reports.states.draft"),
          formatDate(read.data.date, "long"),
        )
      }
      action={useHeaderAction(read.data)}
      footer={read.data?.canEdit && <DraftReportButtons report={read.data} />}
      read={read}
    >
      {(report) => (
        <>
          <Card>
            <AppText role="heading" variant="figure" color={colors.primary}>
              {report.title}
            </AppText>
            <AppText variant="caption">
              {joinDetails(
                report.studentName,
                report.authorId && formatStaffName(report.authorName),
              )}
            </AppText>
            <AppText selectable>{report.body}</AppText>
          </Card>
          {report.caseId && report.status === "final" && <ReportSharing report={report} />}
          {report.authorId ? (
            <Footnote
              text={t(
                report.status === "draft" ? "reports.draftVisibility" : "reports.caseVisibility",
              )}
            />
          ) : (
            <ResultsVisibility />
          )}
        </>
      )}
    </ReadScreen>
  );
}
