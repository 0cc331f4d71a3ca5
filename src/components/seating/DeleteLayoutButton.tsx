import { useTranslation } from "react-i18next";

import { useDeleteSeatingPlan } from "../../hooks/seating.hooks";
import { Button } from "../ui/Button";

export function DeleteLayoutButton({
  planId,
  onDeleted,
}: {
  planId: string;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const write = useDeleteSeatingPlan();
  const deletePlan = () =>
    write.sendRequest(
      { params: { id: planId } },
      {
        confirmation: {
          title: t("seating.deleteTitle"),
          message: t("seating.deleteText"),
          confirmLabel: t("common.delete"),
          isDestructive: true,
        },
        successMessage: t("seating.deleted"),
        onSuccess: onDeleted,
      },
    );
  return (
    <Button
      variant="secondaryDanger"
      icon="trash-outline"
      label={t("seating.delete")}
      write={write}
      onPress={deletePlan}
    />
  );
}
