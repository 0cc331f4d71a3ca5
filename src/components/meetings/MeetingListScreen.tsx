import { useTranslation } from "react-i18next";

import { useMeetings } from "../../hooks/meetings.hooks";
import { useStudentSubject } from "../../hooks/useStudentSubject";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { MeetingHistoryRow } from "./MeetingHistoryRow";

export function MeetingListScreen() {
  const { t } = useTranslation();
  const { studentId, header } = useStudentSubject(t("meetings.title"));
  const read = useMeetings(studentId);
  return (
    <ListScreen
      {...header}
      read={read}
      items={read.data?.items}
      getKey={(meeting) => meeting.id}
      renderRow={(meeting) => <MeetingHistoryRow meeting={meeting} />}
      listFooter={<Footnote text={t("cases.visibility")} />}
      emptyState={{
        icon: "chatbubbles-outline",
        title: t("meetings.emptyTitle"),
        text: t("meetings.emptyText"),
      }}
    />
  );
}
