import type { SurveyWindow } from "@waymark/contract/surveys";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { DateField } from "../form/DateField";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";

export function SurveyFields({ control }: { control: Control<SurveyWindow> }) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const openFrom = useWatch({ control, name: "openFrom" });
  return (
    <>
      <Notice
        tone="success"
        icon="phone-portrait-outline"
        title={t("surveys.survey")}
        text={t("surveys.explanation")}
      />
      <DateField
        control={control}
        name="openFrom"
        label={t("surveys.fields.openFrom")}
        minDate={today}
      />
      <DateField
        control={control}
        name="openTo"
        label={t("surveys.fields.openTo")}
        minDate={openFrom}
      />
      <Footnote text={t("surveys.staffVisibility")} />
    </>
  );
}
