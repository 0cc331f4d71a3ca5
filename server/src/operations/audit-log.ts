import { and, desc, eq, or } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";
import { auditEvents } from "../db/schema/audit";
import { users } from "../db/schema/people";
import { OperatorError } from "../operator-error";

/** A student's own sign-ins and refusals, and everyone's access to them, newest first. */
export async function listAuditEvents(ownerDb: OwnerDb, studentPlatformId: string) {
  const [student] = await ownerDb
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.platformId, studentPlatformId), eq(users.role, "student")));
  if (!student) throw new OperatorError(`There is no student with the id "${studentPlatformId}".`);

  return ownerDb
    .select({
      at: auditEvents.at,
      kind: auditEvents.kind,
      actorId: users.platformId,
      actorRole: users.role,
      detail: auditEvents.detail,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.actorId))
    .where(or(eq(auditEvents.subjectId, student.id), eq(auditEvents.actorId, student.id)))
    .orderBy(desc(auditEvents.id));
}
