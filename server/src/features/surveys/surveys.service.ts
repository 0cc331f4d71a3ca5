import type { SurveyAnswerValues } from "@waymark/contract/screen-time";
import { getSurveyState } from "@waymark/contract/surveys";

import { surveyAnswers } from "../../db/schema/surveys";
import { type Actor, db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { getSurvey } from "./surveys.queries";

const SURVEY_NOT_OPEN_YET = defineError(422, "survey_not_open_yet", {
  en: "This survey isn't open yet.",
  tr: "Bu anket henüz açılmadı.",
});

const SURVEY_CLOSED = defineError(422, "survey_closed", {
  en: "This survey has closed.",
  tr: "Bu anket kapandı.",
});

/** Stores the actor's answer, replacing an earlier one, and returns it. */
export async function answerSurvey(
  actor: Actor,
  surveyId: string,
  { hoursByCategory, bedtimeUse }: SurveyAnswerValues,
  submittedAt: Date,
) {
  const survey = await getSurvey(surveyId);
  const state = getSurveyState(survey, actor.today);
  if (state === "upcoming") throw new HttpError(SURVEY_NOT_OPEN_YET);
  if (state === "closed") throw new HttpError(SURVEY_CLOSED);

  const answer = { ...hoursByCategory, bedtimeUse, submittedAt };
  await db
    .insert(surveyAnswers)
    .values({
      ...answer,
      surveyId,
      parentId: actor.id,
      studentId: survey.studentId,
      schoolId: actor.schoolId,
    })
    .onConflictDoUpdate({ target: [surveyAnswers.surveyId, surveyAnswers.parentId], set: answer });
  const { answers } = await getSurvey(surveyId);
  return requireRow(answers);
}
