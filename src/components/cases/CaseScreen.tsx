import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCase } from "../../hooks/cases.hooks";
import { joinDetails } from "../../utils/format";
import { ReadScreen } from "../ui/ReadScreen";
import { SegmentTabs } from "../ui/SegmentTabs";
import { formatCaseStatus } from "./case-text";
import { CaseActionsTab } from "./CaseActionsTab";
import { CaseButtons } from "./CaseButtons";
import { CaseMeetingsTab } from "./CaseMeetingsTab";
import { CaseMenu } from "./CaseMenu";
import { CaseOverviewTab } from "./CaseOverviewTab";
import { CaseReportTab } from "./CaseReportTab";
import { ClosingBlockers } from "./ClosingBlockers";
import { useCaseLifecycle } from "./useCaseLifecycle";

const TABS = ["overview", "meetings", "actions", "report"] as const;

const TAB_COMPONENTS = {
  overview: CaseOverviewTab,
  meetings: CaseMeetingsTab,
  actions: CaseActionsTab,
  report: CaseReportTab,
};

export function CaseScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const read = useCase(params.id);
  const lifecycle = useCaseLifecycle(params.id);
  const [tab, setTab] = useState(TABS.find((name) => name === params.tab) ?? "overview");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [blockedCloseCount, setBlockedCloseCount] = useState(0);
  const TabContent = TAB_COMPONENTS[tab];

  function showClosingBlockers(): void {
    setBlockedCloseCount(blockedCloseCount + 1);
    setTab(read.data?.actionItems.some((item) => !item.done) ? "actions" : "report");
    // An assignee may have ticked an item since the case was loaded.
    void read.refreshData();
  }

  if (!read.data) return <ReadScreen title={t("cases.case")} read={read} />;
  return (
    <ReadScreen
      title={read.data.studentName}
      subtitle={joinDetails(t("cases.case"), formatCaseStatus(read.data))}
      action={{
        icon: "ellipsis-vertical",
        label: t("common.moreActions"),
        onPress: () => setIsMenuOpen(true),
      }}
      subheader={
        <SegmentTabs
          options={TABS.map((value) => ({ value, label: t(`cases.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <CaseButtons
          studentCase={read.data}
          lifecycle={lifecycle}
          onClosingBlocked={showClosingBlockers}
        />
      }
      read={read}
      scrollKey={`${tab}-${blockedCloseCount}`}
    >
      {(studentCase) => (
        <>
          {blockedCloseCount > 0 && <ClosingBlockers studentCase={studentCase} />}
          <TabContent studentCase={studentCase} />
          {isMenuOpen && (
            <CaseMenu
              studentCase={studentCase}
              lifecycle={lifecycle}
              onClose={() => setIsMenuOpen(false)}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
