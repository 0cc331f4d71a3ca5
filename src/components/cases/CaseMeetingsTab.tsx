import type { Case } from "@waymark/contract/cases";
import { useTranslation } from "react-i18next";

import { MeetingHistoryRow } from "../meetings/MeetingHistoryRow";
import { Footnote } from "../ui/Footnote";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { openCaseMeetingForm } from "./case-links";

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
      <Footnote text={t("cases.visibility")} />
    </>
  );
}
