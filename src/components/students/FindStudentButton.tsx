import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { InputButton } from "../ui/InputButton";

export function FindStudentButton() {
  const { t } = useTranslation();
  return (
    <InputButton
      isCompact
      icon="search-outline"
      label={t("classes.findStudent")}
      onPress={() => router.push("/find-student")}
    />
  );
}
