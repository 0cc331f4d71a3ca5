import { randomUUID } from "node:crypto";

import { alertRecipients, alerts } from "../../server/src/db/schema/alerts";
import type { DemoContext } from "./context";

const UNACKNOWLEDGED_WARNINGS = [
  {
    studentKey: "class9B-student4",
    parentKey: "class9B-parent4",
    dayOffset: -5,
    title: "Homework not handed in",
    text: "No homework has been handed in for three weeks. Please ask to meet so that we can make a plan.",
  },
  {
    studentKey: "class11A-student7",
    parentKey: "class11A-parent7",
    dayOffset: -4,
    title: "Leaving school early",
    text: "Your child left before the last lesson twice last week. Please let us know whether you were aware.",
  },
];

async function seedUnacknowledgedWarnings({ ownerDb, getId, getTime }: DemoContext): Promise<void> {
  for (const { studentKey, parentKey, dayOffset, ...content } of UNACKNOWLEDGED_WARNINGS) {
    const student = { schoolId: getId("riverside"), studentId: getId(studentKey) };
    const alertId = randomUUID();
    await ownerDb.insert(alerts).values({
      ...student,
      ...content,
      id: alertId,
      fromId: getId("counsellor"),
      kind: "warning",
      createdAt: getTime(dayOffset),
    });
    await ownerDb
      .insert(alertRecipients)
      .values({ ...student, alertId, parentId: getId(parentKey) });
  }
}

async function seedCastAlerts(
  { ownerDb, getId, getTime }: DemoContext,
  caseId: string,
): Promise<void> {
  const student = { schoolId: getId("riverside"), studentId: getId("student") };
  const fromId = getId("counsellor");
  const warningId = randomUUID();
  const recommendationId = randomUUID();

  await ownerDb.insert(alerts).values([
    {
      ...student,
      id: warningId,
      fromId,
      caseId,
      kind: "warning",
      title: "Missed morning lessons",
      text: "Defne has missed the first lesson four times in the last two weeks. Could you talk with her about her mornings? I am glad to meet if that would help.",
      createdAt: getTime(-1, 11),
    },
    {
      ...student,
      id: recommendationId,
      fromId,
      kind: "recommendation",
      title: "A quiet hour for homework",
      text: "A fixed hour each evening, with the phone in another room, would help Defne to keep up in maths.",
      createdAt: getTime(-9),
    },
  ]);

  const buildRecipient = (alertId: string, parentKey: string, acknowledgedAt?: Date) => ({
    ...student,
    alertId,
    parentId: getId(parentKey),
    readAt: acknowledgedAt,
    acknowledgedAt,
  });
  await ownerDb
    .insert(alertRecipients)
    .values([
      buildRecipient(warningId, "parent"),
      buildRecipient(warningId, "secondParent", getTime(-1, 18, 20)),
      buildRecipient(recommendationId, "parent", getTime(-9, 20, 5)),
    ]);
}

export async function seedAlerts(context: DemoContext, caseId: string): Promise<void> {
  await seedCastAlerts(context, caseId);
  await seedUnacknowledgedWarnings(context);
}
