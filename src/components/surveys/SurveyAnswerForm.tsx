import {
  SCREEN_TIME_CATEGORIES,
  type SurveyAnswerInput,
  surveyAnswerInputSchema,
} from "@waymark/contract/screen-time";
import type { Survey, SurveyAnswer } from "@waymark/contract/surveys";
import { useTranslation } from "react-i18next";

import { useAnswerSurvey } from "../../hooks/surveys.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { formatNumber } from "../../utils/format";
import { ChoiceField } from "../form/ChoiceField";
import { FormScreen } from "../form/FormScreen";
import { Footnote } from "../ui/Footnote";
import type { HeaderProps } from "../ui/Header";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { HoursField } from "./HoursField";
import { HoursTotal } from "./HoursTotal";

function buildFormValues(answer: SurveyAnswer | undefined): SurveyAnswerInput {
  const hourEntries = SCREEN_TIME_CATEGORIES.map((category) => [
    category,
    answer ? formatNumber(answer.hoursByCategory[category]) : "",
  ]);
  // `bedtimeUse` starts undefined, which the schema refuses, so that the parent has to choose.
  return {
    hoursByCategory: Object.fromEntries(hourEntries) as SurveyAnswerInput["hoursByCategory"],
    bedtimeUse: answer?.bedtimeUse as boolean,
  };
}

export function SurveyAnswerForm({ survey, ...header }: HeaderProps & { survey: Survey }) {
  const { t } = useTranslation();
  const [ownAnswer] = survey.answers;
  const form = useSchemaForm(surveyAnswerInputSchema, buildFormValues(ownAnswer));
  return (
    <FormScreen
      {...header}
      form={form}
      write={useAnswerSurvey()}
      buildRequest={(body) => ({ params: { id: survey.id }, body })}
      submitLabel={t("surveys.submit")}
      successMessage={t("surveys.submitted")}
      draftKey={`survey-answer:${survey.id}`}
    >
      {ownAnswer && <Footnote icon="checkmark-circle-outline" text={t("surveys.editableHint")} />}
      <SectionHeader title={t("surveys.usualDay")} />
      <RowGroup>
        {SCREEN_TIME_CATEGORIES.map((category) => (
          <HoursField key={category} control={form.control} category={category} />
        ))}
      </RowGroup>
      <HoursTotal control={form.control} />
      <ChoiceField
        control={form.control}
        name="bedtimeUse"
        label={t("surveys.bedtimeUse")}
        options={[
          { value: true, label: t("common.yes") },
          { value: false, label: t("common.no") },
        ]}
      />
      <Footnote text={t("surveys.parentVisibility")} />
    </FormScreen>
  );
}
