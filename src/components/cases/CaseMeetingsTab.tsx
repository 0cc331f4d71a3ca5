import type { Case } from "@waymark/contract/cases";
import { useTranslation } from "react-i18next";

import { openCaseMeetingForm, openMeetingHistory } from "../meetings/meeting-links";
import { MeetingHistoryRow } from "../meetings/MeetingHistoryRow";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

export function CaseMeetingsTab({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t("meetings.title")}
        action={
          studentCase.status !== "closed" && {
            label: t("common.add"),
            onPress: () => openCaseMeetingForm(studentCase),
          }
        }
      />
      <RowGroup emptyText={t("meetings.emptyText")}>
        {studentCase.meetings.map((meeting) => (
          <MeetingHistoryRow key={meeting.id} meeting={meeting} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          title={t("meetings.history")}
          subtitle={t("meetings.historyHint")}
          leading={<IconTile icon="time" />}
          onPress={() => openMeetingHistory(studentCase.studentId, studentCase.studentName)}
        />
      </RowGroup>
      <Footnote text={t("cases.visibility")} />
    </>
  );
}
