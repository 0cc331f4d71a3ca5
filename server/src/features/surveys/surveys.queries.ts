import type { SurveyAnswer } from "@waymark/contract/surveys";
import { and, desc, eq, gte, lte, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { users } from "../../db/schema/people";
import { surveyAnswers, surveys } from "../../db/schema/surveys";
import { db } from "../../db/scope";
import { studentUsers } from "../../db/user-aliases";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";
import { listLinkedParents } from "../family/parents.queries";
import {
  buildSentRecordColumns,
  formatIsoTimestamp,
  isAboutLinkedChild,
  LATEST_RECORD_COUNT,
} from "../family/sent-records.queries";

const isAnswerToSurvey = eq(surveyAnswers.surveyId, surveys.id);

/** For a parent, row-level security leaves only their own answer to count. */
export const answerCount = db.$count(surveyAnswers, isAnswerToSurvey);

/** A condition on `surveys` that takes a `today` placeholder. */
export const isOpenAndUnanswered = and(
  lte(surveys.openFrom, sql.placeholder("today")),
  gte(surveys.openTo, sql.placeholder("today")),
  eq(answerCount, 0),
);

const answerList = sql<SurveyAnswer[]>`array_to_json(array(
  select json_build_object(
    'surveyId', ${surveyAnswers.surveyId},
    'studentId', ${surveyAnswers.studentId},
    'parentId', ${surveyAnswers.parentId},
    'displayName', ${users.displayName},
    'hoursByCategory', json_build_object(
      'games', ${surveyAnswers.games},
      'social', ${surveyAnswers.social},
      'video', ${surveyAnswers.video},
      'study', ${surveyAnswers.study}),
    'bedtimeUse', ${surveyAnswers.bedtimeUse},
    'submittedAt', ${formatIsoTimestamp(surveyAnswers.submittedAt)})
  from ${surveyAnswers} join ${users} on ${users.id} = ${surveyAnswers.parentId}
  where ${isAnswerToSurvey} order by ${users.displayName}
))`;

const selectSurveys = () =>
  db
    .select({
      ...buildSentRecordColumns(surveys, surveys.authorId),
      openFrom: surveys.openFrom,
      openTo: surveys.openTo,
      answers: answerList,
    })
    .from(surveys)
    .innerJoin(studentUsers, eq(studentUsers.id, surveys.studentId));

const isAboutStudent = eq(surveys.studentId, sql.placeholder("studentId"));

const surveyQuery = selectSurveys()
  .where(eq(surveys.id, sql.placeholder("surveyId")))
  .prepare("survey");

const latestSurveyListQuery = selectSurveys()
  .where(isAboutStudent)
  .orderBy(desc(surveys.openTo))
  .limit(LATEST_RECORD_COUNT)
  .prepare("latest_survey_list");

const unansweredSurveyQuery = db
  .select({ id: surveys.id, openTo: surveys.openTo })
  .from(surveys)
  .where(and(isAboutStudent, isOpenAndUnanswered))
  .orderBy(surveys.openTo)
  .limit(1)
  .prepare("unanswered_survey");

const selectMeanHours = (hours: AnyPgColumn) => sql`round(avg(${hours}), 2)`.mapWith(Number);

const screenTimeHistoryQuery = db
  .select({
    date: surveys.openFrom,
    hoursByCategory: {
      games: selectMeanHours(surveyAnswers.games),
      social: selectMeanHours(surveyAnswers.social),
      video: selectMeanHours(surveyAnswers.video),
      study: selectMeanHours(surveyAnswers.study),
    },
  })
  .from(surveys)
  .innerJoin(surveyAnswers, isAnswerToSurvey)
  .where(isAboutStudent)
  .groupBy(surveys.openFrom)
  .orderBy(surveys.openFrom)
  .prepare("screen_time_history");

export async function getSurvey(surveyId: string) {
  return requireRow(await surveyQuery.execute({ surveyId }));
}

export async function getSurveyWithPendingParents(surveyId: string) {
  const survey = await getSurvey(surveyId);
  const parents = await listLinkedParents([survey.studentId]);
  const answeredIds = new Set(survey.answers.map((answer) => answer.parentId));
  return {
    ...survey,
    pendingParents: parents.filter(({ parentId }) => !answeredIds.has(parentId)),
  };
}

export function listLatestSurveys(studentId: string) {
  return latestSurveyListQuery.execute({ studentId });
}

export async function findUnansweredSurvey(studentId: string, today: string) {
  const [survey] = await unansweredSurveyQuery.execute({ studentId, today });
  return survey ?? null;
}

export function listScreenTimeHistory(studentId: string) {
  return screenTimeHistoryQuery.execute({ studentId });
}

async function listSurveyPage(condition: SQL | undefined, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: surveys.openTo, idColumn: surveys.id, cursor });
  const rows = await selectSurveys()
    .where(and(condition, page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (survey) => survey.openTo);
}

export function listSurveys(studentId: string, cursor: string | undefined) {
  return listSurveyPage(eq(surveys.studentId, studentId), cursor);
}

export function listReceivedSurveys(today: string, cursor: string | undefined) {
  return listSurveyPage(and(isAboutLinkedChild(surveys), lte(surveys.openFrom, today)), cursor);
}
