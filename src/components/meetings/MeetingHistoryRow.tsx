import type { MeetingSummary } from "@waymark/contract/meetings";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { formatDate, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { formatDuration, formatMeetingTopic, isPlanned } from "./meeting-text";

export function MeetingHistoryRow({ meeting }: { meeting: MeetingSummary }) {
  const { t } = useTranslation();
  const isOwn = meeting.authorId === useMe().id;
  return (
    <Row
      title={formatMeetingTopic(meeting)}
      titleLineCount={2}
      subtitle={joinDetails(
        formatDate(meeting.at, "dateTime"),
        formatDuration(meeting.durationMinutes),
        !isOwn && formatStaffName(meeting.authorName),
      )}
      leading={<IconTile icon="chatbubbles" />}
      pill={isPlanned(meeting) && { text: t("meetings.planned"), tone: "primary" }}
      onPress={() => router.push(`/meetings/${meeting.id}`)}
    />
  );
}
