import type { Meeting } from "@waymark/contract/meetings";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { colors } from "../../theme";
import { formatDate, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { formatAttendees, formatDuration, formatMeetingTopic, isPlanned } from "./meeting-text";

export function MeetingDetails({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const { caseId, studentId } = meeting;
  return (
    <>
      <Card>
        <AppText variant="title" color={colors.primary}>
          {formatMeetingTopic(meeting)}
        </AppText>
        <Footnote
          icon="time-outline"
          text={joinDetails(
            isPlanned(meeting) && t("meetings.planned"),
            formatDate(meeting.at, "dateTime"),
            formatDuration(meeting.durationMinutes),
          )}
        />
        <Footnote
          icon="people-outline"
          text={joinDetails(formatStaffName(meeting.authorName), formatAttendees(meeting))}
        />
      </Card>
      <SectionHeader title={t("meetings.notes")} />
      <Card>
        <AppText selectable variant={meeting.notes ? "body" : "caption"}>
          {meeting.notes || t("meetings.noNotes")}
        </AppText>
      </Card>
      <Footnote text={t("cases.visibility")} />
      <RowGroup>
        <Row
          title={t("attention.seeProfile")}
          leading={<IconTile icon="person" />}
          onPress={() => router.push(`/students/${studentId}`)}
        />
        {caseId && (
          <Row
            title={t("attention.seeCase")}
            leading={<IconTile icon="folder-open" />}
            onPress={() => router.push(`/cases/${caseId}`)}
          />
        )}
      </RowGroup>
    </>
  );
}
