import { and, eq } from "drizzle-orm";

import { alertRecipients, alerts } from "../../src/db/schema/alerts";
import { parentLinks } from "../../src/db/schema/people";
import { surveyAnswers, surveys } from "../../src/db/schema/surveys";
import { tasks } from "../../src/db/schema/tasks";

// Each record is about the cast's `student` and from `counsellor`, unless `values` overrides that.

const buildSentRecord = (server) => ({
  ...server.getStudentColumns("student"),
  createdAt: server.clock.getTime(),
});

export const buildTask = (server, values = {}) => ({
  ...buildSentRecord(server),
  authorId: server.ids.counsellor,
  title: "Keep a sleep diary",
  ...values,
});

export const buildAlert = (server, values = {}) => ({
  ...buildSentRecord(server),
  fromId: server.ids.counsellor,
  kind: "warning",
  text: "Missed morning lessons",
  ...values,
});

export const buildRecipient = (server, { id, studentId, schoolId }, parentKey) => ({
  alertId: id,
  studentId,
  schoolId,
  parentId: server.ids[parentKey],
});

export const buildSurvey = (server, values = {}) => ({
  ...buildSentRecord(server),
  authorId: server.ids.counsellor,
  openFrom: "2027-01-05",
  openTo: "2027-01-15",
  ...values,
});

export const buildAnswer = (server, { id, studentId, schoolId }, parentKey, values = {}) => ({
  surveyId: id,
  studentId,
  schoolId,
  parentId: server.ids[parentKey],
  games: 1,
  social: 2,
  video: 1.5,
  study: 0.5,
  bedtimeUse: true,
  submittedAt: server.clock.getTime(),
  ...values,
});

export const insertTask = (server, values) => server.insertRow(tasks, buildTask(server, values));

export async function insertAlert(server, { parentKeys = ["parent"], ...values } = {}) {
  const alert = await server.insertRow(alerts, buildAlert(server, values));
  for (const parentKey of parentKeys) {
    await server.insertRow(alertRecipients, buildRecipient(server, alert, parentKey));
  }
  return alert;
}

export const insertSurvey = (server, values) =>
  server.insertRow(surveys, buildSurvey(server, values));

export const insertAnswer = (server, survey, parentKey, values) =>
  server.insertRow(surveyAnswers, buildAnswer(server, survey, parentKey, values));

export const blockParentLink = (server, parentKey) =>
  server.ownerDb
    .update(parentLinks)
    .set({ blocked: true })
    .where(
      and(
        eq(parentLinks.parentId, server.ids[parentKey]),
        eq(parentLinks.studentId, server.ids.student),
      ),
    );
