import type { Agreement } from "@waymark/contract/platform";
import { eq } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";
import { schools } from "../db/schema/people";
import { OperatorError } from "../operator-error";

export async function changeAgreement(
  ownerDb: OwnerDb,
  schoolId: string,
  changes: Partial<Agreement>,
): Promise<Agreement> {
  const [agreement] = await ownerDb
    .update(schools)
    .set(changes)
    .where(eq(schools.platformId, schoolId))
    .returning({ active: schools.active, agreementEnds: schools.agreementEnds });
  if (!agreement) throw new OperatorError(`There is no school "${schoolId}".`);
  return agreement;
}
