import { and, eq } from "drizzle-orm";

import { schools, users } from "../../db/schema/people";
import type { JobDependencies } from "../../jobs/job";
import { getDeletionDeadline } from "./deletion-deadline";

/** The most urgent first. `personId` and `schoolId` are the platform's ids. */
export async function listPendingDeletions(
  ownerDb: JobDependencies["ownerDb"],
  now: Date,
  userId?: string,
) {
  const rows = await ownerDb
    .select({
      userId: users.id,
      personId: users.platformId,
      schoolId: schools.platformId,
      role: users.role,
      requestedAt: users.deletionRequestedAt,
      schoolEmail: schools.contactEmail,
      timeZone: schools.timeZone,
    })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(eq(users.deletionStatus, "pending"), userId ? eq(users.id, userId) : undefined))
    .orderBy(users.deletionRequestedAt);
  return rows.map(({ timeZone, ...row }) => {
    const requestedAt = row.requestedAt ?? now;
    return { ...row, requestedAt, ...getDeletionDeadline(requestedAt, now, timeZone) };
  });
}
