import type { ChildSummary } from "@waymark/contract/family";
import { useTranslation } from "react-i18next";

import { getFirstName } from "../../utils/names";
import { openStudentScreen } from "../../utils/navigation";
import { LatestAlerts } from "../alerts/LatestAlerts";
import { LatestReports } from "../reports/LatestReports";
import { AskToMeetLinks } from "../requests/AskToMeetLinks";
import { ResultsVisibility } from "../results/ResultsVisibility";
import { RiskCard } from "../risk/RiskCard";
import { SurveyBanner } from "../surveys/SurveyBanner";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

const DETAIL_LINKS = [
  { screen: "results", icon: "stats-chart", tone: "primary" },
  { screen: "risk", icon: "pulse", tone: "warning" },
  { screen: "sel", icon: "heart", tone: "success" },
] as const;

export function ChildOverview({ child }: { child: ChildSummary }) {
  const { t } = useTranslation();
  return (
    <>
      <RiskCard history={child.recentRisk} hasChart={false} />
      {child.recentRisk.length > 0 && <ResultsVisibility />}
      <LatestAlerts alerts={child.latestAlerts} />
      {child.unansweredSurvey && <SurveyBanner survey={child.unansweredSurvey} />}
      <LatestReports
        studentId={child.id}
        studentName={child.displayName}
        reports={child.latestReports}
      />
      <SectionHeader title={t("family.moreAbout", { name: getFirstName(child.displayName) })} />
      <RowGroup>
        {DETAIL_LINKS.map(({ screen, icon, tone }) => (
          <Row
            key={screen}
            title={t(`family.links.${screen}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => openStudentScreen(screen, child.id, child.displayName)}
          />
        ))}
      </RowGroup>
      <AskToMeetLinks studentId={child.id} studentName={child.displayName} />
    </>
  );
}
