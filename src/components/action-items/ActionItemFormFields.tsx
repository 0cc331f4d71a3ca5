import type { ActionItemFields, Assignee } from "@waymark/contract/action-items";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "../form/DateField";
import { FieldFrame } from "../form/FieldFrame";
import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";

interface Props {
  control: Control<ActionItemFields, unknown, ActionItemFields>;
  assignees: Assignee[];
}

export function ActionItemFormFields({ control, assignees }: Props) {
  const { t } = useTranslation();
  const { field: assigneeField } = useController({ control, name: "assigneeId" });
  return (
    <>
      <TextField control={control} name="text" label={t("actionItems.text")} multiline />
      <Footnote text={t("actionItems.visibility")} />
      <DateField control={control} name="dueDate" label={t("actionItems.dueDate")} isOptional />
      <FieldFrame label={t("actionItems.assignee")}>
        <RowGroup role="radiogroup" aria-label={t("actionItems.assignee")}>
          {assignees.map(({ id, displayName, role }) => (
            <OptionRow
              key={id}
              role="radio"
              title={displayName}
              subtitle={t(`common.roles.${role}`)}
              isChecked={id === assigneeField.value}
              onPress={() => assigneeField.onChange(id)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </>
  );
}
