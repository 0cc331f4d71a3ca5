import type { MeetingSummary } from "@waymark/contract/meetings";
import { router } from "expo-router";

import { formatDate, joinDetails } from "../../utils/format";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { formatDuration, formatMeetingTopic } from "./meeting-text";

/** A meeting in one day's list. For one student's history, see `MeetingHistoryRow`. */
export function MeetingRow({ meeting }: { meeting: MeetingSummary }) {
  return (
    <Row
      title={joinDetails(meeting.studentName, meeting.className)}
      subtitle={joinDetails(formatMeetingTopic(meeting), formatDuration(meeting.durationMinutes))}
      leading={<Avatar text={formatDate(meeting.at, "time")} />}
      onPress={() => router.push(`/meetings/${meeting.id}`)}
    />
  );
}
