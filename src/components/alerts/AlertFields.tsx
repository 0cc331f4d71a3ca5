import { type AddressedAlert, ALERT_KINDS } from "@waymark/contract/alerts";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../form/ChoiceField";
import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";

export function AlertFields({ control }: { control: Control<AddressedAlert> }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: "kind" });
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label={t("alerts.fields.kind")}
        hint={t(`alerts.kindHints.${kind}`)}
        options={ALERT_KINDS.map((value) => ({ value, label: t(`alerts.kinds.${value}`) }))}
      />
      <TextField control={control} name="title" label={t("alerts.fields.title")} />
      <TextField multiline control={control} name="text" label={t("alerts.fields.text")} />
      <Footnote text={t("alerts.staffVisibility")} />
    </>
  );
}
