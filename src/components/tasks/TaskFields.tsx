import { TASK_KINDS, type TaskContent } from "@waymark/contract/tasks";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { ChoiceField } from "../form/ChoiceField";
import { DateField } from "../form/DateField";
import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";

export function TaskFields({ control }: { control: Control<TaskContent> }) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t("tasks.fields.kind")}
        options={TASK_KINDS.map((value) => ({ value, label: t(`tasks.kinds.${value}`) }))}
      />
      <TextField control={control} name="title" label={t("tasks.fields.title")} />
      <TextField multiline control={control} name="detail" label={t("tasks.fields.detail")} />
      <DateField
        isOptional
        control={control}
        name="dueDate"
        label={t("tasks.fields.dueDate")}
        minDate={today}
      />
      <Footnote text={t("tasks.staffVisibility")} />
    </>
  );
}
