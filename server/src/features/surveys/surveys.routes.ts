import { randomUUID } from "node:crypto";

import { surveyEndpoints } from "@waymark/contract/surveys";

import { surveys } from "../../db/schema/surveys";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { getBatch } from "../family/batches.queries";
import { createBatch } from "../family/batches.service";
import { insertSentRecords, updateSentRecord } from "../family/sent-records.service";
import { requireStudent } from "../students/students.queries";
import {
  getSurvey,
  getSurveyWithPendingParents,
  listReceivedSurveys,
  listSurveys,
} from "./surveys.queries";
import { answerSurvey } from "./surveys.service";

export const surveyRoutes = [
  defineRoute(surveyEndpoints.listReceivedSurveys, ({ actor, query }) =>
    listReceivedSurveys(actor.today, query.cursor),
  ),

  defineRoute(surveyEndpoints.listSurveys, async ({ params, query }) => {
    await requireStudent(params.id);
    return listSurveys(params.id, query.cursor);
  }),

  defineRoute(surveyEndpoints.getSurvey, ({ params }) => getSurveyWithPendingParents(params.id)),

  defineRoute(surveyEndpoints.createSurvey, async ({ actor, body, now }) => {
    const { id = randomUUID(), studentId, ...window } = body;
    await insertSentRecords(surveys, actor, [{ id, studentId }], window, now);
    return getSurvey(id);
  }),

  defineRoute(surveyEndpoints.createClassSurveys, async ({ actor, params, body, now }) => {
    const { id, ...window } = body;
    const batch = await createBatch(actor, { id, classId: params.id, kind: "survey" }, now);
    await insertSentRecords(surveys, actor, batch.targets, window, now);
    return getBatch(batch.id);
  }),

  defineRoute(surveyEndpoints.updateSurvey, async ({ params, body }) => {
    await updateSentRecord(surveys, params.id, body);
    return getSurvey(params.id);
  }),

  defineRoute(surveyEndpoints.deleteSurvey, ({ params }) => deleteRecord(surveys, params.id)),

  defineRoute(surveyEndpoints.answerSurvey, ({ actor, params, body, now }) =>
    answerSurvey(actor, params.id, body, now),
  ),
];
