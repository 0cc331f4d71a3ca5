import { randomUUID } from "node:crypto";

import { alertRecipients, alerts } from "../../server/src/db/schema/alerts";
import type { DemoContext } from "./context";

export async function seedAlerts(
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
