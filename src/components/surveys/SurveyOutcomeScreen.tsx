import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useDeleteSurvey, useSurvey } from "../../hooks/surveys.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { capitaliseText } from "../../utils/format";
import { OutcomeScreen } from "../sent/OutcomeScreen";
import { IconTile } from "../ui/IconTile";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { AnswerSummary } from "./AnswerSummary";
import { describeSurveyState, formatSurveyWindow } from "./survey-text";

export function SurveyOutcomeScreen() {
  const { t } = useTranslation();
  const { today } = useMe().school;
  return (
    <OutcomeScreen kind="survey" read={useSurvey(useRouteId())} deleteWrite={useDeleteSurvey()}>
      {(survey) => (
        <>
          <Notice
            tone="primary"
            icon="calendar"
            title={capitaliseText(describeSurveyState(survey, today))}
            text={t("surveys.window", formatSurveyWindow(survey))}
          />
          {survey.answers.map((answer) => (
            <AnswerSummary key={answer.parentId} title={answer.displayName} answer={answer} />
          ))}
          <RowGroup emptyText={survey.answers.length === 0 ? t("alerts.noParentsText") : undefined}>
            {survey.pendingParents.map((parent) => (
              <Row
                key={parent.parentId}
                title={parent.displayName}
                subtitle={t("surveys.notAnswered")}
                leading={<IconTile icon="time" tone="warning" />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </OutcomeScreen>
  );
}
