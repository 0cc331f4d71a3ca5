import { type Survey, surveyWindowSchema } from "@waymark/contract/surveys";
import { useTranslation } from "react-i18next";

import { useSurvey, useUpdateSurvey } from "../../hooks/surveys.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { EditFormScreen } from "../sent/EditFormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { SurveyFields } from "./SurveyFields";

function EditSurveyForm({ survey }: { survey: Survey }) {
  const { openFrom, openTo } = survey;
  const form = useSchemaForm(surveyWindowSchema, { openFrom, openTo });
  return (
    <EditFormScreen kind="survey" record={survey} form={form} write={useUpdateSurvey()}>
      <SurveyFields control={form.control} />
    </EditFormScreen>
  );
}

export function EditSurveyScreen() {
  const { t } = useTranslation();
  const read = useSurvey(useRouteId());
  if (!read.data) return <ReadScreen title={t("family.kinds.survey.edit")} read={read} />;
  return <EditSurveyForm survey={read.data} />;
}
