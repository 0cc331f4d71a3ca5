import { auditEvents } from "../../db/schema/audit";
import { type Actor, db } from "../../db/scope";

export async function logRecordOpened(
  actor: Actor,
  kind: "profile_opened" | "case_opened",
  studentId: string,
  now: Date,
): Promise<void> {
  await db.insert(auditEvents).values({ at: now, kind, actorId: actor.id, subjectId: studentId });
}
