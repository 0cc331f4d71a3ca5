import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { defineDecimalColumn, defineStudentColumns, defineTimestampColumn } from "../columns";
import {
  allowDelete,
  allowInsert,
  allowSelect,
  allowUpdate,
  isCounsellorOf,
  isParentOf,
  matchAll,
  matchAny,
} from "../policies";
import { defineSentRecordColumns, isNullOrOwnBatch } from "./batches";
import { isActingCounsellor } from "./cases";
import { isActingParent, referenceParentLink } from "./parent-records";
import { referenceStudent, referenceUser } from "./people";

export const surveys = pgTable(
  "surveys",
  {
    ...defineSentRecordColumns(),
    authorId: uuid().notNull(),
    openFrom: date().notNull(),
    openTo: date().notNull(),
  },
  (table) => {
    const isAuthor = isActingCounsellor(table.authorId, table.schoolId);
    return [
      unique("surveys_batch_id_student_id_unique").on(table.batchId, table.studentId),
      index().on(table.studentId, table.openTo),
      index().on(table.schoolId, table.openTo),
      referenceStudent(table),
      referenceUser("author_fk", table.authorId, table.schoolId),
      check("survey_window_order", sql`${table.openFrom} <= ${table.openTo}`),
      allowSelect(matchAny(isCounsellorOf(table.schoolId), isParentOf(table.studentId))),
      allowInsert(matchAll(isAuthor, isNullOrOwnBatch(table.batchId))),
      allowUpdate(isAuthor),
      allowDelete(isAuthor),
    ];
  },
);

export const surveyAnswers = pgTable(
  "survey_answers",
  {
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id, { onDelete: "cascade" }),
    parentId: uuid().notNull(),
    ...defineStudentColumns(),
    // Daily hours, a column per category.
    games: defineDecimalColumn().notNull(),
    social: defineDecimalColumn().notNull(),
    video: defineDecimalColumn().notNull(),
    study: defineDecimalColumn().notNull(),
    bedtimeUse: boolean().notNull(),
    submittedAt: defineTimestampColumn().notNull(),
  },
  (table) => {
    const hours = [table.games, table.social, table.video, table.study];
    const matchesSurvey = sql`exists (select from ${surveys} where ${surveys.id} = ${table.surveyId} and ${surveys.studentId} = ${table.studentId})`;
    return [
      primaryKey({ columns: [table.surveyId, table.parentId] }),
      index().on(table.studentId),
      index().on(table.parentId),
      index().on(table.schoolId),
      referenceStudent(table),
      referenceParentLink(table),
      check(
        "survey_hours_range",
        sql`least(${sql.join(hours, sql`, `)}) >= 0 and ${sql.join(hours, sql` + `)} <= 24`,
      ),
      allowSelect(matchAny(isActingParent(table), isCounsellorOf(table.schoolId))),
      allowInsert(matchAll(isActingParent(table), matchesSurvey)),
      allowUpdate(isActingParent(table)),
    ];
  },
);
