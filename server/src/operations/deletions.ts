import { and, eq } from "drizzle-orm";

import type { OwnerDb, OwnerTransaction } from "../db/connect";
import { alertRecipients } from "../db/schema/alerts";
import { sessions, signInStates } from "../db/schema/auth";
import { enrolments, parentLinks, studentProfiles, users } from "../db/schema/people";
import { reportShares } from "../db/schema/reports";
import { meetingRequests } from "../db/schema/requests";
import { surveyAnswers } from "../db/schema/surveys";
import { listPendingDeletions } from "../features/privacy/pending-deletions";
import { LOCK_ROSTER_SQL } from "../intake/run-import";
import { OperatorError } from "../operator-error";

/**
 * Rows that name the deleted user in one of these columns are erased. Every record about a
 * student cascades from their profile. What staff wrote about students stays.
 */
const ERASED_REFERENCES = [
  sessions.userId,
  signInStates.userId,
  enrolments.userId,
  studentProfiles.userId,
  parentLinks.parentId,
  alertRecipients.parentId,
  surveyAnswers.parentId,
  reportShares.recipientId,
];

/** The pending requests, as the platform and the operator see them. */
export async function listDeletions(ownerDb: OwnerDb, now: Date) {
  const requests = await listPendingDeletions(ownerDb, now);
  return requests.map(({ userId, schoolEmail, ...request }) => request);
}

async function resolvePendingRequest(
  database: OwnerDb | OwnerTransaction,
  personId: string,
  changes: Partial<typeof users.$inferInsert>,
) {
  const [user] = await database
    .update(users)
    .set(changes)
    .where(and(eq(users.platformId, personId), eq(users.deletionStatus, "pending")))
    .returning({ id: users.id, role: users.role });
  if (!user)
    throw new OperatorError(`There is no pending deletion request for person "${personId}".`);
  return user;
}

/** The user's row remains as a tombstone, with only its ids and the code's hash. */
export function completeDeletion(ownerDb: OwnerDb, personId: string): Promise<void> {
  return ownerDb.transaction(async (transaction) => {
    // An import running at the same time would otherwise write the name back.
    await transaction.execute(LOCK_ROSTER_SQL);
    const user = await resolvePendingRequest(transaction, personId, {
      deletionStatus: "done",
      active: false,
      displayName: "",
      email: null,
      phone: null,
    });
    for (const column of ERASED_REFERENCES) {
      await transaction.delete(column.table).where(eq(column, user.id));
    }
    if (user.role === "parent") {
      await transaction.delete(meetingRequests).where(eq(meetingRequests.senderId, user.id));
    }
  });
}

export async function cancelDeletion(ownerDb: OwnerDb, personId: string): Promise<void> {
  await resolvePendingRequest(ownerDb, personId, {
    deletionStatus: "none",
    deletionRequestedAt: null,
  });
}
