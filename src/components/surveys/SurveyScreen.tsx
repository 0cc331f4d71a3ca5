import { getSurveyState } from "@waymark/contract/surveys";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useReceivedSurvey } from "../../hooks/surveys.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { joinDetails } from "../../utils/format";
import { getFirstName } from "../../utils/names";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { AnswerSummary } from "./AnswerSummary";
import { describeSurveyState, formatSurveyWindow } from "./survey-text";
import { SurveyAnswerForm } from "./SurveyAnswerForm";

/** The parent's form while the survey is open, and their answer, read-only, otherwise. */
export function SurveyScreen() {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const read = useReceivedSurvey(useRouteId());
  const survey = read.data;
  const title = t("surveys.screenTime");
  if (!survey) return <ReadScreen title={title} read={read} />;

  const state = getSurveyState(survey, today);
  const subtitle = joinDetails(
    getFirstName(survey.studentName),
    describeSurveyState(survey, today),
  );
  if (state === "open")
    return <SurveyAnswerForm title={title} subtitle={subtitle} survey={survey} />;

  return (
    <ReadScreen title={title} subtitle={subtitle} read={read}>
      {({ answers: [ownAnswer] }) => (
        <>
          <Notice
            tone="neutral"
            icon="lock-closed"
            title={t(`surveys.notOpenTitles.${state}`)}
            text={t("surveys.notOpenText", formatSurveyWindow(survey))}
          />
          {ownAnswer && (
            <>
              <AnswerSummary title={t("surveys.ownAnswer")} answer={ownAnswer} />
              <Footnote text={t("surveys.parentVisibility")} />
            </>
          )}
        </>
      )}
    </ReadScreen>
  );
}
