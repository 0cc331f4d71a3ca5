import { isStaffRole, type Role } from "@waymark/contract/common";
import { eq, sql } from "drizzle-orm";

import type { OwnerDb } from "../../db/connect";
import { schools, users } from "../../db/schema/people";
import type { Account } from "./accounts";

export type PersonIdResolver = (account: Account) => string;

/** A teacher who becomes a counsellor keeps their account. */
function buildQualifier({ role, schoolId }: { role: Role; schoolId: string }): string {
  return `${isStaffRole(role) ? "staff" : role}@${schoolId}`;
}

/**
 * A user's first account takes their `sourcedId`, and any other `sourcedId:parent@school`. What is
 * stored decides which was first, so no id changes when a user joins or leaves a school.
 */
export async function createPersonIdResolver(
  ownerDb: OwnerDb,
  accountsByUserId: Map<string, Account[]>,
): Promise<PersonIdResolver> {
  const storedAccounts = await ownerDb
    .select({
      userId: users.platformId,
      role: users.role,
      schoolId: schools.platformId,
      deletionStatus: users.deletionStatus,
    })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(sql`${users.platformId} = any (${sql.param([...accountsByUserId.keys()])})`);
  const storedByUserId = new Map(storedAccounts.map((account) => [account.userId, account]));

  return (account) => {
    const { sourcedId } = account.user;
    const stored = storedByUserId.get(sourcedId);
    // A new id would bring a deleted person back.
    if (stored?.deletionStatus === "done") return sourcedId;
    const firstAccount = stored ?? accountsByUserId.get(sourcedId)?.[0] ?? account;
    const qualifier = buildQualifier(account);
    return qualifier === buildQualifier(firstAccount) ? sourcedId : `${sourcedId}:${qualifier}`;
  };
}
