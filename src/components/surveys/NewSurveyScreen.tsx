import { surveyWindowSchema } from "@waymark/contract/surveys";

import { useMe } from "../../hooks/me.hooks";
import { useSendSurvey } from "../../hooks/surveys.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { addDaysToDate } from "../../utils/dates";
import { type AudienceProps, AudienceResolver } from "../sent/AudienceResolver";
import { SendFormScreen } from "../sent/SendFormScreen";
import { SurveyFields } from "./SurveyFields";

const DEFAULT_DURATION_DAYS = 7;

function NewSurveyForm(props: AudienceProps) {
  const { today } = useMe().school;
  const form = useSchemaForm(surveyWindowSchema, {
    openFrom: today,
    openTo: addDaysToDate(today, DEFAULT_DURATION_DAYS),
  });
  return (
    <SendFormScreen {...props} kind="survey" form={form} write={useSendSurvey(props.audience)}>
      <SurveyFields control={form.control} />
    </SendFormScreen>
  );
}

export function NewSurveyScreen() {
  return (
    <AudienceResolver kind="survey">{(props) => <NewSurveyForm {...props} />}</AudienceResolver>
  );
}
