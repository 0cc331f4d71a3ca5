import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { StudentResolver } from "../students/StudentResolver";
import { RequestForm } from "./RequestForm";

export function NewRequestScreen() {
  const { t } = useTranslation();
  const { id, role } = useMe();

  if (role === "counsellor") return <Redirect href="/requests" />;
  if (role === "student") return <RequestForm senderRole={role} studentId={id} />;
  return (
    <StudentResolver title={t(`requests.forms.${role}.title`)}>
      {(student) => (
        <RequestForm senderRole={role} studentId={student.id} studentName={student.displayName} />
      )}
    </StudentResolver>
  );
}
