import { eq } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";
import { sessions, signInStates } from "../db/schema/auth";
import { users } from "../db/schema/people";
import { OperatorError } from "../operator-error";

async function requireUserId(ownerDb: OwnerDb, personId: string): Promise<string> {
  const [user] = await ownerDb
    .select({ id: users.id })
    .from(users)
    .where(eq(users.platformId, personId));
  if (!user) throw new OperatorError(`There is no person "${personId}".`);
  return user.id;
}

export async function unlockUser(ownerDb: OwnerDb, personId: string): Promise<void> {
  const userId = await requireUserId(ownerDb, personId);
  await ownerDb.delete(signInStates).where(eq(signInStates.userId, userId));
}

export async function signOutUser(ownerDb: OwnerDb, personId: string) {
  const userId = await requireUserId(ownerDb, personId);
  const { rowCount } = await ownerDb.delete(sessions).where(eq(sessions.userId, userId));
  return { endedSessionCount: rowCount ?? 0 };
}
