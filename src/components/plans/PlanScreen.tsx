import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useDeletePlan, usePlan } from "../../hooks/plans.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { goBack } from "../../utils/navigation";
import { Button } from "../ui/Button";
import { ReadScreen } from "../ui/ReadScreen";
import { describePlanStudent } from "./plan-text";
import { PlanDetails } from "./PlanDetails";

export function PlanScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const read = usePlan(id);
  const isAuthor = useMe().id === read.data?.authorId;
  const deletePlan = useDeletePlan();

  const confirmDelete = () =>
    deletePlan.sendRequest(
      { params: { id } },
      {
        confirmation: {
          title: t("plans.deleteTitle"),
          message: t("plans.deleteText"),
          confirmLabel: t("common.delete"),
          isDestructive: true,
        },
        successMessage: t("plans.deleted"),
        onSuccess: goBack,
      },
    );

  return (
    <ReadScreen
      title={t("plans.plan")}
      subtitle={read.data && describePlanStudent(read.data)}
      action={
        isAuthor && {
          icon: "create-outline",
          label: t("plans.editPlan"),
          onPress: () => router.push(`/plans/${id}/edit`),
        }
      }
      footer={
        isAuthor && (
          <Button
            variant={read.data?.isDue ? "primary" : "secondary"}
            label={t(read.data?.status === "ended" ? "plans.review.restart" : "plans.review.start")}
            onPress={() => router.push(`/plans/${id}/review`)}
          />
        )
      }
      read={read}
    >
      {(plan) => (
        <>
          <PlanDetails plan={plan} />
          {isAuthor && (
            <Button
              isCompact
              variant="secondaryDanger"
              icon="trash-outline"
              label={t("plans.deletePlan")}
              write={deletePlan}
              onPress={confirmDelete}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
