import type { Case } from "@waymark/contract/cases";
import { useTranslation } from "react-i18next";

import { formatStaffName } from "../../utils/names";
import { RiskCard } from "../risk/RiskCard";
import { Footnote } from "../ui/Footnote";
import { CaseTimeline } from "./CaseTimeline";

export function CaseOverviewTab({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  return (
    <>
      <RiskCard history={studentCase.risk} />
      <Footnote
        icon="person-outline"
        text={t("cases.owner", { name: formatStaffName(studentCase.ownerName) })}
      />
      <CaseTimeline studentCase={studentCase} />
      <Footnote text={t("cases.visibility")} />
    </>
  );
}
