import type { Meeting } from "@waymark/contract/meetings";
import { useTranslation } from "react-i18next";

import { useMeeting, useUpdateMeeting } from "../../hooks/meetings.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useBaseVersion, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { meetingFormSchema, toFormValues } from "./meeting-form";
import { MeetingFormFields } from "./MeetingFormFields";

function EditMeetingForm({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const form = useSchemaForm(meetingFormSchema, toFormValues(meeting));
  const write = useUpdateMeeting();
  const version = useBaseVersion(meeting.version, form.formState.isDirty, write);
  return (
    <FormScreen
      title={t("meetings.edit")}
      subtitle={meeting.studentName}
      form={form}
      write={write}
      buildRequest={(fields) => ({ params: { id: meeting.id }, body: { ...fields, version } })}
      submitLabel={t("common.save")}
      successMessage={t("meetings.saved")}
      version={version}
      draftKey={`meeting:${meeting.id}`}
    >
      <MeetingFormFields control={form.control} mode="edit" />
    </FormScreen>
  );
}

export function EditMeetingScreen() {
  const { t } = useTranslation();
  const read = useMeeting(useRouteId());
  if (!read.data) return <ReadScreen title={t("meetings.edit")} read={read} />;
  return <EditMeetingForm meeting={read.data} />;
}
