import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMeetings } from "../../hooks/meetings.hooks";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { MeetingHistoryRow } from "./MeetingHistoryRow";

export function MeetingListScreen() {
  const { t } = useTranslation();
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const read = useMeetings(id);
  return (
    <ListScreen
      title={t("meetings.title")}
      subtitle={read.data?.items[0]?.studentName ?? name}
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
