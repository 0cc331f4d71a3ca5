import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { StudentPicker } from "../students/StudentPicker";
import { PlanEditor } from "./PlanEditor";

export function NewPlanScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ studentId?: string; name?: string; className?: string }>();
  return params.studentId ? (
    <PlanEditor
      studentId={params.studentId}
      subtitle={joinDetails(params.name, params.className)}
    />
  ) : (
    <StudentPicker
      title={t("plans.newPlan")}
      onPick={({ id, displayName, className }) =>
        router.setParams({ studentId: id, name: displayName, className: className ?? "" })
      }
    />
  );
}
