import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeleteMeeting, useMeeting } from "../../hooks/meetings.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { joinDetails } from "../../utils/format";
import { buildDeleteAction } from "../form/delete-action";
import { Button } from "../ui/Button";
import { ReadScreen } from "../ui/ReadScreen";
import { MeetingDetails } from "./MeetingDetails";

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
