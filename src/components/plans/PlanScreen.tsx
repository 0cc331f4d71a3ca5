import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useDeletePlan, usePlan } from "../../hooks/plans.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { buildDeleteAction } from "../form/delete-action";
import { Button } from "../ui/Button";
import { ReadScreen } from "../ui/ReadScreen";
import { WrapRow } from "../ui/WrapRow";
import { describePlanStudent } from "./plan-text";
import { PlanDetails } from "./PlanDetails";

export function PlanScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const read = usePlan(id);
  const plan = read.data;
  const isAuthor = useMe().id === plan?.authorId;
  const deletion = useDeletePlan();

  return (
    <ReadScreen
      title={t("plans.plan")}
      subtitle={plan && describePlanStudent(plan)}
      action={isAuthor && buildDeleteAction("plans", deletion, id)}
      footer={
        plan?.canReview && (
          <WrapRow>
            {isAuthor && (
              <Button
                variant="secondary"
                icon="create-outline"
                label={t("common.edit")}
                onPress={() => router.push(`/plans/${id}/edit`)}
              />
            )}
            <Button
              label={t(plan.status === "ended" ? "plans.review.restart" : "plans.review.start")}
              onPress={() => router.push(`/plans/${id}/review`)}
            />
          </WrapRow>
        )
      }
      read={read}
    >
      {(loadedPlan) => <PlanDetails plan={loadedPlan} />}
    </ReadScreen>
  );
}
