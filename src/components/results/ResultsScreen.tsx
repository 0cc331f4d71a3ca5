import { useTranslation } from "react-i18next";

import { useResults } from "../../hooks/students.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { LatestReports } from "../reports/LatestReports";
import { ReadScreen } from "../ui/ReadScreen";
import { NoResults } from "./NoResults";
import { ResultsVisibility } from "./ResultsVisibility";
import { TestSection } from "./TestSection";

export function ResultsScreen() {
  const { t } = useTranslation();
  const { studentId, studentName, header } = useStudentSubject(t("results.title"));
  return (
    <ReadScreen {...header} read={useResults(studentId)}>
      {({ items, latestReports }) => {
        const hasResults = items.some((result) => result.kind !== "sel");
        return (
          <>
            <TestSection kind="personality" results={items} />
            <TestSection kind="interests" results={items} />
            {hasResults ? <ResultsVisibility /> : <NoResults />}
            <LatestReports
              studentId={studentId}
              studentName={studentName}
              reports={latestReports}
            />
          </>
        );
      }}
    </ReadScreen>
  );
}
