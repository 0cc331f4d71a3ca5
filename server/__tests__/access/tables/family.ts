import { alertRecipients, alerts } from "../../../src/db/schema/alerts";
import { batches } from "../../../src/db/schema/batches";
import { surveyAnswers, surveys } from "../../../src/db/schema/surveys";
import { tasks } from "../../../src/db/schema/tasks";
import {
  buildAlert,
  buildAnswer,
  buildRecipient,
  buildSurvey,
  buildTask,
  insertAlert,
  insertAnswer,
  insertSurvey,
  insertTask,
} from "../../support/family-fixtures";

const READ_ONLY = { select: ["sent"] };

const COUNSELLOR_ACCESS = {
  counsellor: { select: ["sent"], insert: ["own"], update: ["sent"], delete: ["sent"] },
  secondCounsellor: READ_ONLY,
};

const buildBatch = (server, authorKey) => ({
  schoolId: server.ids.riverside,
  classId: server.ids.class10B,
  authorId: server.ids[authorKey],
  kind: "task",
  createdAt: server.clock.getTime(),
});

export const batchesEntry = {
  table: batches,
  updateColumn: "kind",
  seedRows: async (server) => ({
    keys: { sent: (await server.insertRow(batches, buildBatch(server, "counsellor"))).id },
    newRows: { own: buildBatch(server, "counsellor") },
  }),
  expected: {
    counsellor: { select: ["sent"], insert: ["own"], delete: ["sent"] },
    secondCounsellor: READ_ONLY,
  },
};

export const tasksEntry = {
  table: tasks,
  updateColumn: "status",
  async seedRows(server) {
    const colleagueBatch = await server.insertRow(batches, buildBatch(server, "secondCounsellor"));
    return {
      keys: { sent: (await insertTask(server)).id },
      newRows: {
        own: buildTask(server),
        withStudentNote: buildTask(server, { studentNote: "Not written by the student" }),
        inColleagueBatch: buildTask(server, { batchId: colleagueBatch.id }),
      },
    };
  },
  expected: { ...COUNSELLOR_ACCESS, student: { select: ["sent"], update: ["sent"] } },
};

export const alertsEntry = {
  table: alerts,
  updateColumn: "text",
  seedRows: async (server) => ({
    keys: { sent: (await insertAlert(server, { parentKeys: ["parent"] })).id },
    newRows: { own: buildAlert(server) },
  }),
  expected: { ...COUNSELLOR_ACCESS, parent: READ_ONLY },
};

export const alertRecipientsEntry = {
  table: alertRecipients,
  keyExpression: "parent_id",
  updateColumn: "read_at",
  async seedRows(server) {
    await insertAlert(server, { parentKeys: ["parent", "secondParent"] });
    const unaddressedAlert = await insertAlert(server, { parentKeys: [] });
    const linked = buildRecipient(server, unaddressedAlert, "parent");
    return {
      keys: { parent: server.ids.parent, secondParent: server.ids.secondParent },
      newRows: {
        linked,
        unlinked: buildRecipient(server, unaddressedAlert, "otherParent"),
        alreadyAcknowledged: { ...linked, acknowledgedAt: server.clock.getTime() },
      },
    };
  },
  expected: {
    parent: { select: ["parent"], update: ["parent"] },
    secondParent: { select: ["secondParent"], update: ["secondParent"] },
    counsellor: { select: ["parent", "secondParent"], insert: ["linked"] },
    secondCounsellor: { select: ["parent", "secondParent"] },
  },
};

export const surveysEntry = {
  table: surveys,
  updateColumn: "open_to",
  seedRows: async (server) => ({
    keys: { sent: (await insertSurvey(server)).id },
    newRows: { own: buildSurvey(server) },
  }),
  expected: { ...COUNSELLOR_ACCESS, parent: READ_ONLY, secondParent: READ_ONLY },
};

export const surveyAnswersEntry = {
  table: surveyAnswers,
  keyExpression: "survey_id",
  updateColumn: "games",
  async seedRows(server) {
    const survey = await insertSurvey(server);
    const siblingSurvey = await insertSurvey(server, server.getStudentColumns("sibling"));
    await insertAnswer(server, survey, "parent");
    return {
      keys: { answer: survey.id },
      newRows: {
        bySecondParent: buildAnswer(server, survey, "secondParent"),
        aboutWrongChild: buildAnswer(server, survey, "parent", { surveyId: siblingSurvey.id }),
      },
    };
  },
  expected: {
    parent: { select: ["answer"], update: ["answer"] },
    secondParent: { insert: ["bySecondParent"] },
    counsellor: { select: ["answer"] },
    secondCounsellor: { select: ["answer"] },
  },
};
