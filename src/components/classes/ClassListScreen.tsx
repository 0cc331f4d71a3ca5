import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { FindStudentButton } from "../students/FindStudentButton";
import { ClassPicker } from "./ClassPicker";

export function ClassListScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <ClassPicker
      isHome
      title={t("navigation.tabs.classes")}
      subtitle={joinDetails(me.displayName, me.school.name)}
      listHeader={<FindStudentButton />}
      onPick={({ id }) => router.push(`/staff/classes/${id}`)}
    />
  );
}
