import type { Today } from "@waymark/contract/today";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { openListTab } from "../../hooks/useListFilters";
import { ActionItemRow } from "../action-items/ActionItemRow";
import { AttentionRow } from "../attention/AttentionRow";
import { MeetingRow } from "../meetings/MeetingRow";
import { PlanRow } from "../plans/PlanRow";
import { ActionBanner } from "../ui/ActionBanner";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { PreviewSection } from "./PreviewSection";
import { UpcomingMeetings } from "./UpcomingMeetings";

/** A counsellor's day starts with whom to see, and a teacher's with what they were asked to do. */
export function TodaySections({ today }: { today: Today }) {
  const { t } = useTranslation();

  const attentionSection = (
    <PreviewSection
      title={t("attention.title")}
      onOpenList={() => router.push("/attention")}
      preview={today.attention}
      emptyText={t("attention.views.active.emptyTitle")}
      renderRow={(item) => <AttentionRow key={item.studentId} item={item} isCompact />}
    />
  );

  const ownWorkSections = (
    <>
      <PreviewSection
        title={t("today.actionItems")}
        onOpenList={() => router.push("/action-items")}
        preview={today.actionItems}
        renderRow={(item) => <ActionItemRow key={item.id} item={item} />}
      />
      <PreviewSection
        title={t("today.planReviews")}
        onOpenList={() => openListTab("/staff/plans")}
        preview={today.duePlans}
        renderRow={(plan) => <PlanRow key={plan.id} plan={plan} />}
      />
    </>
  );

  if (!today.guidance) {
    return (
      <>
        {ownWorkSections}
        {attentionSection}
        <ActionBanner
          icon="chatbubbles-outline"
          title={t("requests.forms.teacher.title")}
          text={t("today.referHint")}
          onPress={() => router.push("/requests/new")}
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t("meetings.title")}
        action={{ label: t("meetings.log"), onPress: () => router.push("/meetings/new") }}
      />
      <RowGroup emptyText={t("today.noMeetings")}>
        {today.guidance.meetings.map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
      </RowGroup>
      {attentionSection}
      {ownWorkSections}
      <UpcomingMeetings meetings={today.guidance.upcomingMeetings} />
      <ActionBanner
        icon="bar-chart-outline"
        title={t("overview.title")}
        text={t("today.overviewHint")}
        onPress={() => router.push("/overview")}
      />
      <RowGroup>
        <Row
          title={t("meetingLog.title")}
          subtitle={t("meetingLog.subtitle")}
          leading={<IconTile icon="download" />}
          onPress={() => router.push("/meeting-log")}
        />
      </RowGroup>
    </>
  );
}
