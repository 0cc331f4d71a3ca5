import { and, eq, inArray, ne, sql } from "drizzle-orm";

import type { OwnerTransaction } from "../db/connect";
import { sessions, signInStates } from "../db/schema/auth";
import { schools, users } from "../db/schema/people";
import { retiredCodes } from "../db/schema/retired-codes";
import type { Dependencies } from "../dependencies";
import { LOCK_ROSTER_SQL } from "../intake/run-import";
import type { IssuedCode } from "../intake/tables/table-definition";
import { OperatorError } from "../operator-error";
import { generatePrivacyCode } from "../privacy-code";

async function requirePeople(transaction: OwnerTransaction, personIds: string[]) {
  const people = await transaction
    .select({
      userId: users.id,
      personId: users.platformId,
      schoolId: schools.platformId,
      role: users.role,
      displayName: users.displayName,
    })
    .from(users)
    .innerJoin(schools, eq(schools.id, users.schoolId))
    .where(and(inArray(users.platformId, personIds), ne(users.deletionStatus, "done")))
    .orderBy(users.platformId);

  const foundIds = new Set(people.map((person) => person.personId));
  const unknownId = personIds.find((personId) => !foundIds.has(personId));
  if (unknownId !== undefined) {
    throw new OperatorError(`There is no person "${unknownId}". No code was issued.`);
  }
  return people;
}

/**
 * Replaces each person's privacy code, and voids the sessions and one-time code of the old one.
 * `saveCodes` runs before the commit, since the database keeps only hashes.
 */
export function issueCodes(
  { ownerDb, hasher }: Pick<Dependencies, "ownerDb" | "hasher">,
  personIds: string[],
  saveCodes?: (codes: IssuedCode[]) => Promise<void>,
): Promise<IssuedCode[]> {
  return ownerDb.transaction(async (transaction) => {
    await transaction.execute(LOCK_ROSTER_SQL);
    const people = await requirePeople(transaction, personIds);
    const userIds = people.map((person) => person.userId);
    const codes = people.map(({ userId, ...person }) => ({
      ...person,
      privacyCode: generatePrivacyCode(),
    }));
    const codeHashes = codes.map((code) => hasher.hashPrivacyCode(code.privacyCode));

    await transaction
      .insert(retiredCodes)
      .select(
        transaction
          .select({ codeHash: users.privacyCodeHash })
          .from(users)
          .where(inArray(users.id, userIds)),
      )
      .onConflictDoNothing();
    await transaction.execute(sql`
      update users set privacy_code_hash = issued.code_hash
      from unnest(${sql.param(userIds)}::uuid[], ${sql.param(codeHashes)}::text[])
        as issued (user_id, code_hash)
      where users.id = issued.user_id`);
    await transaction.delete(sessions).where(inArray(sessions.userId, userIds));
    await transaction.delete(signInStates).where(inArray(signInStates.userId, userIds));
    await saveCodes?.(codes);
    return codes;
  });
}
