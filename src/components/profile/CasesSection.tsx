import type { CasesSectionData } from "@waymark/contract/profile-sections/cases";
import type { Student } from "@waymark/contract/students";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CaseRow } from "../cases/CaseRow";
import { openCaseMeetingForm, openMeetingHistory } from "../meetings/meeting-links";
import { MeetingHistoryRow } from "../meetings/MeetingHistoryRow";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props {
  student: Student;
  section: CasesSectionData;
}

export function CasesSection({ student, section: { cases, latestMeetings } }: Props) {
  const { t } = useTranslation();
  const { id, displayName: name } = student;
  const activeCase = cases.find((studentCase) => studentCase.status !== "closed");

  const openForm = (pathname: string) => router.push({ pathname, params: { studentId: id, name } });
  const openMeetingForm = () =>
    activeCase ? openCaseMeetingForm(activeCase) : openForm("/meetings/new");

  return (
    <>
      <SectionHeader
        title={t("cases.title")}
        action={
          !activeCase && { label: t("cases.opening.title"), onPress: () => openForm("/cases/new") }
        }
      />
      <RowGroup emptyText={t("cases.emptyTitle")}>
        {cases.map((studentCase) => (
          <CaseRow key={studentCase.id} studentCase={studentCase} hasStudentName={false} />
        ))}
      </RowGroup>
      <SectionHeader
        title={t("meetings.title")}
        action={
          latestMeetings.length > 0 && {
            label: t("common.seeAll"),
            onPress: () => openMeetingHistory(id, name),
          }
        }
      />
      <RowGroup emptyText={t("meetings.emptyTitle")}>
        {latestMeetings.map((meeting) => (
          <MeetingHistoryRow key={meeting.id} meeting={meeting} />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="chatbubbles-outline"
        label={t("meetings.log")}
        onPress={openMeetingForm}
      />
      <Footnote text={t("cases.visibility")} />
    </>
  );
}
