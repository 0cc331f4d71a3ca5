import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateMeeting } from "../../hooks/meetings.hooks";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { FormScreen } from "../form/FormScreen";
import { StudentPicker } from "../students/StudentPicker";
import { meetingFormSchema, toFormValues } from "./meeting-form";
import { MeetingFormFields } from "./MeetingFormFields";

interface FormProps {
  studentId: string;
  name?: string;
  caseId?: string;
  requestId?: string;
}

const buildInitialValues = () =>
  toFormValues({
    at: new Date().toISOString(),
    notes: "",
    durationMinutes: null,
    topic: "",
    attendees: ["student"],
  });

function NewMeetingForm({ studentId, name, caseId, requestId }: FormProps) {
  const { t } = useTranslation();
  const id = useNewRecordId();
  const [initialValues] = useState(buildInitialValues);
  const form = useSchemaForm(meetingFormSchema, initialValues);
  return (
    <FormScreen
      title={t(requestId ? "meetings.plan" : "meetings.log")}
      subtitle={name}
      form={form}
      write={useCreateMeeting()}
      buildRequest={(fields) => ({ body: { ...fields, id, studentId, caseId, requestId } })}
      submitLabel={t("common.save")}
      successMessage={t("meetings.saved")}
      draftKey={`new-meeting:${studentId}`}
    >
      <MeetingFormFields control={form.control} shouldFocusNotes={!requestId} />
    </FormScreen>
  );
}

export function NewMeetingScreen() {
  const { t } = useTranslation();
  const { studentId, ...params } = useLocalSearchParams<Partial<FormProps>>();
  if (studentId) return <NewMeetingForm {...params} studentId={studentId} />;
  return (
    <StudentPicker
      title={t("meetings.log")}
      onPick={(student) => router.setParams({ studentId: student.id, name: student.displayName })}
    />
  );
}
