import { and, desc, eq, or, sql } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";
import { alerts } from "../db/schema/alerts";
import { auditEvents } from "../db/schema/audit";
import { actionItems, cases, meetings } from "../db/schema/cases";
import { users } from "../db/schema/people";
import { supportPlans } from "../db/schema/plans";
import { reports } from "../db/schema/reports";
import { meetingRequests } from "../db/schema/requests";
import { surveys } from "../db/schema/surveys";
import { tasks } from "../db/schema/tasks";
import { OperatorError } from "../operator-error";

/** A refused request is logged with the id that it named, which can be one of these records. */
const ADDRESSABLE_TABLES = [
  reports,
  cases,
  meetings,
  actionItems,
  tasks,
  alerts,
  surveys,
  supportPlans,
  meetingRequests,
];

function isAboutStudent(studentId: string) {
  const recordIds = ADDRESSABLE_TABLES.map(
    (table) => sql`select id from ${table} where student_id = ${studentId}`,
  );
  return sql`${auditEvents.subjectId} = any (array(select ${studentId}::uuid union all ${sql.join(recordIds, sql` union all `)}))`;
}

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
    .where(or(isAboutStudent(student.id), eq(auditEvents.actorId, student.id)))
    .orderBy(desc(auditEvents.id));
}
