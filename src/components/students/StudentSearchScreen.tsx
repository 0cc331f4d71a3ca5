import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { StudentPicker } from "./StudentPicker";

export function StudentSearchScreen() {
  const { t } = useTranslation();
  return (
    <StudentPicker
      title={t("classes.students")}
      onPick={({ id }) => router.push(`/students/${id}`)}
    />
  );
}
