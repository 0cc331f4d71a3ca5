import type { Student } from "@waymark/contract/students";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateMeeting } from "../../hooks/meetings.hooks";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { joinDetails } from "../../utils/format";
import { FormScreen } from "../form/FormScreen";
import { StudentResolver } from "../students/StudentResolver";
import { meetingFormSchema, toFormValues } from "./meeting-form";
import { MeetingFormFields } from "./MeetingFormFields";

const buildInitialValues = () =>
  toFormValues({
    at: new Date().toISOString(),
    notes: "",
    durationMinutes: null,
    topic: "",
    attendees: ["student"],
  });

function NewMeetingForm({
  student: { id: studentId, displayName, className },
}: {
  student: Student;
}) {
  const { t } = useTranslation();
  const { caseId, requestId } = useLocalSearchParams<{ caseId?: string; requestId?: string }>();
  const id = useNewRecordId();
  const [initialValues] = useState(buildInitialValues);
  const form = useSchemaForm(meetingFormSchema, initialValues);
  return (
    <FormScreen
      title={t(requestId ? "meetings.plan" : "meetings.log")}
      subtitle={joinDetails(displayName, className)}
      form={form}
      write={useCreateMeeting()}
      buildRequest={(fields) => ({ body: { ...fields, id, studentId, caseId, requestId } })}
      submitLabel={t("common.save")}
      successMessage={t("meetings.saved")}
      draftKey={`new-meeting:${studentId}`}
    >
      <MeetingFormFields control={form.control} mode={requestId ? "plan" : "log"} />
    </FormScreen>
  );
}

export function NewMeetingScreen() {
  const { t } = useTranslation();
  return (
    <StudentResolver title={t("meetings.log")}>
      {(student) => <NewMeetingForm student={student} />}
    </StudentResolver>
  );
}
