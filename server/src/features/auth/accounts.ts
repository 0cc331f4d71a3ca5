import { and, eq, ne, sql } from "drizzle-orm";

import type { OwnerDb } from "../../db/connect";
import { schools, studentProfiles, users } from "../../db/schema/people";

export type Account = NonNullable<Awaited<ReturnType<typeof findAccount>>>;

/** Finds a current user by code. `refusal` is the rule that `begin_scope` applies per request. */
export async function findAccount(ownerDb: OwnerDb, privacyCodeHash: string, now: Date) {
  const [account] = await ownerDb
    .select({
      id: users.id,
      role: users.role,
      locale: users.locale,
      email: users.email,
      phone: users.phone,
      refusal: sql<"school_not_active" | "deletion_pending" | "underage" | null>`
        find_account_refusal(${users}, ${schools}, ${studentProfiles.birthYear}, ${now})`,
    })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .leftJoin(studentProfiles, eq(studentProfiles.userId, users.id))
    .where(
      and(
        eq(users.privacyCodeHash, privacyCodeHash),
        eq(users.active, true),
        ne(users.deletionStatus, "done"),
      ),
    );
  return account;
}
