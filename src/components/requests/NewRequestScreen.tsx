import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { StudentPicker } from "../students/StudentPicker";
import { RequestForm } from "./RequestForm";

export function NewRequestScreen() {
  const { t } = useTranslation();
  const { id, role } = useMe();
  const params = useLocalSearchParams<{ studentId?: string; name?: string }>();
  const studentId = role === "student" ? id : params.studentId;

  if (role === "counsellor") return <Redirect href="/requests" />;
  if (studentId)
    return <RequestForm senderRole={role} studentId={studentId} studentName={params.name} />;
  return (
    <StudentPicker
      title={t(`requests.forms.${role}.title`)}
      onPick={(student) => router.setParams({ studentId: student.id, name: student.displayName })}
    />
  );
}
