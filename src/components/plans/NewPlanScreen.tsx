import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { StudentResolver } from "../students/StudentResolver";
import { PlanEditor } from "./PlanEditor";

export function NewPlanScreen() {
  const { t } = useTranslation();
  return (
    <StudentResolver title={t("plans.newPlan")}>
      {({ id, displayName, className }) => (
        <PlanEditor studentId={id} subtitle={joinDetails(displayName, className)} />
      )}
    </StudentResolver>
  );
}
