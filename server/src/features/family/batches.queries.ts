import { and, eq, isNotNull, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import { alertRecipients, alerts } from "../../db/schema/alerts";
import { batches } from "../../db/schema/batches";
import { classes, users } from "../../db/schema/people";
import { surveys } from "../../db/schema/surveys";
import { tasks } from "../../db/schema/tasks";
import { db } from "../../db/scope";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";
import { listEnrolledStudents } from "../enrolments/enrolments.queries";
import { answerCount } from "../surveys/surveys.queries";

const acknowledgementCount = db.$count(
  alertRecipients,
  and(eq(alertRecipients.alertId, alerts.id), isNotNull(alertRecipients.acknowledgedAt)),
);

/** Tasks, alerts and surveys in one shape. */
const records = unionAll(
  db
    .select({
      id: tasks.id,
      batchId: tasks.batchId,
      studentId: tasks.studentId,
      title: sql<string | null>`${tasks.title}`.as("title"),
      isCompleted: sql<boolean>`${tasks.status} = 'done'`.as("is_completed"),
    })
    .from(tasks),
  db
    .select({
      id: alerts.id,
      batchId: alerts.batchId,
      studentId: alerts.studentId,
      title: sql<string | null>`coalesce(nullif(${alerts.title}, ''), ${alerts.text})`,
      isCompleted: sql<boolean>`${acknowledgementCount} > 0`,
    })
    .from(alerts),
  db
    .select({
      id: surveys.id,
      batchId: surveys.batchId,
      studentId: surveys.studentId,
      title: sql<string | null>`null::text`,
      isCompleted: sql<boolean>`${answerCount} > 0`,
    })
    .from(surveys),
).as("records");

const totals = db
  .select({
    // One student's record can be edited alone, so the batch takes the most common title.
    title: sql<string | null>`mode() within group (order by ${records.title})`.as("common_title"),
    recordCount: sql<number>`count(*)::int`.as("record_count"),
    completedCount: sql<number>`count(*) filter (where ${records.isCompleted})::int`.as(
      "completed_count",
    ),
  })
  .from(records)
  .where(eq(records.batchId, batches.id))
  .as("totals");

const selectBatches = () =>
  db
    .select({
      id: batches.id,
      kind: batches.kind,
      classId: batches.classId,
      className: classes.name,
      authorId: batches.authorId,
      createdAt: batches.createdAt,
      title: totals.title,
      recordCount: totals.recordCount,
      completedCount: totals.completedCount,
    })
    .from(batches)
    .innerJoin(classes, eq(classes.id, batches.classId))
    .crossJoinLateral(totals);

export async function listBatches(classId: string, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: batches.createdAt, idColumn: batches.id, cursor });
  const rows = await selectBatches()
    .where(and(eq(batches.classId, classId), page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (batch) => batch.createdAt);
}

function listOutcomes(batchId: string) {
  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      recordId: records.id,
      isCompleted: records.isCompleted,
    })
    .from(records)
    .innerJoin(users, eq(users.id, records.studentId))
    .where(eq(records.batchId, batchId));
}

export async function getBatch(batchId: string) {
  const batch = requireRow(await selectBatches().where(eq(batches.id, batchId)));
  const [outcomes, classStudents] = await Promise.all([
    listOutcomes(batchId),
    listEnrolledStudents(batch.classId),
  ]);
  const reachedStudentIds = new Set(outcomes.map((outcome) => outcome.id));
  const studentsWithoutRecord = classStudents
    .filter((student) => !reachedStudentIds.has(student.id))
    .map((student) => ({ ...student, recordId: null, isCompleted: false }));
  return { ...batch, students: [...outcomes, ...studentsWithoutRecord] };
}
