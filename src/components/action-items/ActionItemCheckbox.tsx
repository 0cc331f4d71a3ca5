import type { ActionItem } from "@waymark/contract/action-items";
import { useTranslation } from "react-i18next";

import { useUpdateActionItem } from "../../hooks/action-items.hooks";
import { Checkbox } from "../ui/Checkbox";

export function ActionItemCheckbox({ item, disabled }: { item: ActionItem; disabled?: boolean }) {
  const { t } = useTranslation();
  const write = useUpdateActionItem();
  const toggleDone = () =>
    write.sendRequest(
      { params: { id: item.id }, body: { done: !item.done } },
      { successMessage: t(item.done ? "actionItems.markedNotDone" : "actionItems.markedDone") },
    );
  return (
    <Checkbox
      label={item.text}
      isChecked={item.done}
      disabled={disabled}
      write={write}
      onPress={toggleDone}
    />
  );
}
