import { randomUUID } from "node:crypto";

import { and, eq, ne } from "drizzle-orm";

import { batches } from "../../server/src/db/schema/batches";
import { parentLinks, studentProfiles, users } from "../../server/src/db/schema/people";
import { surveyAnswers, surveys } from "../../server/src/db/schema/surveys";
import type { DemoContext } from "./context";
import { createRandom } from "./random";

const EARLIER_ANSWERS = [
  { dayOffset: -105, games: 1, social: 2.5, video: 1.5, study: 2, bedtimeUse: false },
  { dayOffset: -80, games: 1.5, social: 3.5, video: 2, study: 1, bedtimeUse: true },
  { dayOffset: -55, games: 1.5, social: 4, video: 2.5, study: 0.5, bedtimeUse: true },
  { dayOffset: -30, games: 0.5, social: 3, video: 2, study: 1.5, bedtimeUse: true },
];

const CLASS_ANSWER_COUNT = 17;

async function seedEarlierSurveys({ ownerDb, getId, getDate, getTime }: DemoContext) {
  const student = { schoolId: getId("riverside"), studentId: getId("student") };
  for (const { dayOffset, ...answer } of EARLIER_ANSWERS) {
    const surveyId = randomUUID();
    await ownerDb.insert(surveys).values({
      ...student,
      id: surveyId,
      authorId: getId("counsellor"),
      openFrom: getDate(dayOffset),
      openTo: getDate(dayOffset + 7),
      createdAt: getTime(dayOffset),
    });
    await ownerDb.insert(surveyAnswers).values({
      ...student,
      ...answer,
      surveyId,
      parentId: getId("parent"),
      submittedAt: getTime(dayOffset + 1, 20),
    });
  }
}

/** An open survey of 10-B, which the parents of the cast's `student` have yet to answer. */
async function seedClassSurvey({ ownerDb, getId, getDate, getTime }: DemoContext) {
  const schoolId = getId("riverside");
  const classId = getId("class10B");
  const batchId = randomUUID();
  const origin = { schoolId, authorId: getId("counsellor"), createdAt: getTime(-3) };
  const window = { openFrom: getDate(-3), openTo: getDate(8) };

  await ownerDb.insert(batches).values({ ...origin, id: batchId, classId, kind: "survey" });
  const students = await ownerDb
    .select({ studentId: studentProfiles.userId })
    .from(studentProfiles)
    .where(eq(studentProfiles.classId, classId));
  await ownerDb
    .insert(surveys)
    .values(students.map((student) => ({ ...origin, ...window, ...student, batchId })));

  const respondents = await ownerDb
    .select({ surveyId: surveys.id, studentId: surveys.studentId, parentId: parentLinks.parentId })
    .from(surveys)
    .innerJoin(parentLinks, eq(parentLinks.studentId, surveys.studentId))
    .innerJoin(users, eq(users.id, parentLinks.parentId))
    .where(and(eq(surveys.batchId, batchId), ne(surveys.studentId, getId("student"))))
    .orderBy(users.platformId)
    .limit(CLASS_ANSWER_COUNT);
  const random = createRandom(3);
  const drawHours = (maxHours: number) => random.drawInteger(0, 2 * maxHours) / 2;
  await ownerDb.insert(surveyAnswers).values(
    respondents.map((respondent) => ({
      ...respondent,
      schoolId,
      games: drawHours(3),
      social: drawHours(4),
      video: drawHours(3),
      study: drawHours(2),
      bedtimeUse: random.drawBoolean(0.6),
      submittedAt: getTime(random.drawInteger(-3, -1), random.drawInteger(17, 22)),
    })),
  );
}

export async function seedSurveys(context: DemoContext): Promise<void> {
  await seedEarlierSurveys(context);
  await seedClassSurvey(context);
}
