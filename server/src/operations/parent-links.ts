import type { ParentLinkIds } from "@waymark/contract/platform";
import { and, eq } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";
import { parentLinks, users } from "../db/schema/people";
import { OperatorError } from "../operator-error";

export async function setParentLinkBlocked(
  ownerDb: OwnerDb,
  { parentId, studentId, blocked }: ParentLinkIds & { blocked: boolean },
): Promise<void> {
  const selectUserId = (personId: string) =>
    ownerDb.select({ id: users.id }).from(users).where(eq(users.platformId, personId));
  const { rowCount } = await ownerDb
    .update(parentLinks)
    .set({ blocked })
    .where(
      and(
        eq(parentLinks.parentId, selectUserId(parentId)),
        eq(parentLinks.studentId, selectUserId(studentId)),
      ),
    );
  if (!rowCount) {
    throw new OperatorError(
      `There is no link from parent "${parentId}" to student "${studentId}".`,
    );
  }
}
