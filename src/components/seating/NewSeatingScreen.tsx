import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ClassPicker } from "../classes/ClassPicker";
import { NewClassSeating } from "./NewClassSeating";

export function NewSeatingScreen() {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return classId ? (
    <NewClassSeating classId={classId} />
  ) : (
    <ClassPicker
      title={t("seating.newLayout")}
      onPick={({ id }) => router.setParams({ classId: id })}
    />
  );
}
