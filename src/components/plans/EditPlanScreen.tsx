import { useTranslation } from "react-i18next";

import { usePlan } from "../../hooks/plans.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { ReadScreen } from "../ui/ReadScreen";
import { describePlanStudent } from "./plan-text";
import { PlanEditor } from "./PlanEditor";

export function EditPlanScreen() {
  const { t } = useTranslation();
  const read = usePlan(useRouteId());
  const plan = read.data;
  if (!plan) return <ReadScreen title={t("plans.plan")} read={read} />;
  return <PlanEditor studentId={plan.studentId} subtitle={describePlanStudent(plan)} plan={plan} />;
}
