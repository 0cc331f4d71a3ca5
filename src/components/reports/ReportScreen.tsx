import { useTranslation } from "react-i18next";

import { useReport } from "../../hooks/reports.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { colors } from "../../theme";
import { formatDate } from "../../utils/format";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ReadScreen } from "../ui/ReadScreen";

export function ReportScreen() {
  const { t } = useTranslation();
  const read = useReport(useRouteId());
  return (
    <ReadScreen
      title={t("reports.report")}
      subtitle={read.data && formatDate(read.data.date, "long")}
      read={read}
    >
      {(report) => (
        <>
          <Card>
            <AppText role="heading" variant="figure" color={colors.primary}>
              {report.title}
            </AppText>
            <AppText selectable>{report.body}</AppText>
          </Card>
          <ResultsVisibility />
        </>
      )}
    </ReadScreen>
  );
}
