import type { Write } from "../../hooks/useWrite";
import { i18n } from "../../i18n/i18n";
import { goBack } from "../../utils/navigation";

/** The props of a button that asks, deletes the record `id` and leaves its screen. */
export function buildDeleteAction(
  resource: "meetings" | "actionItems" | "reports" | "plans" | "seating",
  write: Write<{ params: { id: string } }, void>,
  id: string,
  onDeleted = goBack,
) {
  const deleteRecord = () =>
    write.sendRequest(
      { params: { id } },
      {
        confirmation: {
          title: i18n.t(`${resource}.deleteTitle`),
          message: i18n.t(`${resource}.deleteText`),
          confirmLabel: i18n.t("common.delete"),
          isDestructive: true,
        },
        successMessage: i18n.t(`${resource}.deleted`),
        onSuccess: onDeleted,
      },
    );
  return {
    icon: "trash-outline" as const,
    label: i18n.t(`${resource}.delete`),
    write,
    onPress: deleteRecord,
  };
}
