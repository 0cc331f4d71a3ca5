import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useRiskHistory } from "../../hooks/students.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { AskToMeetLinks } from "../requests/AskToMeetLinks";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { EmptyState } from "../ui/EmptyState";
import { ReadScreen } from "../ui/ReadScreen";
import { SectionHeader } from "../ui/SectionHeader";
import { NextStepCard } from "./NextStepCard";
import { RiskCard } from "./RiskCard";
import { RiskInputTiles } from "./RiskInputTiles";
import { useCurrentRisk } from "./useCurrentRisk";

export function RiskScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const { studentId, studentName, header } = useStudentSubject(t("risk.title"));
  const read = useRiskHistory(studentId);
  const risk = useCurrentRisk(read.data?.items);
  return (
    <ReadScreen {...header} read={read}>
      {({ items }) => (
        <>
          {risk ? (
            <>
              <RiskCard history={items} hasInputs={false} />
              <SectionHeader title={t("risk.inputsTitle")} />
              <RiskInputTiles risk={risk} />
              <ResultsVisibility />
              {role === "student" && <NextStepCard risk={risk} />}
            </>
          ) : (
            <EmptyState
              icon="pulse-outline"
              title={t("risk.emptyTitle")}
              text={t("risk.emptyText")}
            />
          )}
          <AskToMeetLinks studentId={studentId} studentName={studentName} />
        </>
      )}
    </ReadScreen>
  );
}
