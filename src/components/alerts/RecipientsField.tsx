import type { AddressedAlert } from "@waymark/contract/alerts";
import type { LinkedParent } from "@waymark/contract/parents";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "../form/FieldFrame";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";

interface Props {
  control: Control<AddressedAlert>;
  parents: LinkedParent[];
}

export function RecipientsField({ control, parents }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "recipientIds" });
  const selectedIds = field.value ?? [];
  const label = t("alerts.fields.recipients");

  const toggleRecipient = (parentId: string) =>
    field.onChange(
      selectedIds.includes(parentId)
        ? selectedIds.filter((id) => id !== parentId)
        : [...selectedIds, parentId],
    );

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <RowGroup role="group" aria-label={label}>
        {parents.map(({ parentId, displayName }) => (
          <OptionRow
            key={parentId}
            role="checkbox"
            title={displayName}
            isChecked={selectedIds.includes(parentId)}
            onPress={() => toggleRecipient(parentId)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
