import type { Meeting } from "@waymark/contract/meetings";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteMeeting, useMeeting } from "../../hooks/meetings.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { colors } from "../../theme";
import { formatDate, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { buildDeleteAction } from "../cases/delete-action";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { ReadScreen } from "../ui/ReadScreen";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { formatAttendees, formatDuration, formatMeetingTopic } from "./meeting-text";

function MeetingDetails({ meeting }: { meeting: Meeting }) {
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
          title={t("cases.studentProfile")}
          leading={<IconTile icon="person" />}
          onPress={() => router.push(`/students/${studentId}`)}
        />
        {caseId && (
          <Row
            title={t("cases.case")}
            leading={<IconTile icon="folder-open" />}
            onPress={() => router.push(`/cases/${caseId}`)}
          />
        )}
      </RowGroup>
    </>
  );
}

export function MeetingScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const read = useMeeting(id);
  const deletion = useDeleteMeeting();
  const canEdit = read.data?.canEdit;
  return (
    <ReadScreen
      title={t("meetings.meeting")}
      subtitle={read.data && joinDetails(read.data.studentName, read.data.className)}
      action={canEdit && buildDeleteAction("meetings", deletion, id)}
      footer={
        canEdit && (
          <Button
            icon="create-outline"
            label={t("meetings.edit")}
            onPress={() => router.push(`/meetings/${id}/edit`)}
          />
        )
      }
      read={read}
    >
      {(meeting) => <MeetingDetails meeting={meeting} />}
    </ReadScreen>
  );
}
