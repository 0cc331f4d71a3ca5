import { isStaffRole } from "@waymark/contract/common";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useRiskHistory } from "../../hooks/students.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { AskToMeetRow } from "../requests/AskToMeetRow";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { EmptyState } from "../ui/EmptyState";
import { ReadScreen } from "../ui/ReadScreen";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { NextStepRow } from "./NextStepRow";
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
            </>
          ) : (
            <EmptyState
              icon="pulse-outline"
              title={t("risk.emptyTitle")}
              text={t("risk.emptyText")}
            />
          )}
          <RowGroup>
            {risk && role === "student" && <NextStepRow risk={risk} />}
            {!isStaffRole(role) && <AskToMeetRow studentId={studentId} studentName={studentName} />}
          </RowGroup>
          {risk && <ResultsVisibility />}
        </>
      )}
    </ReadScreen>
  );
}
