import { sql } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";

export async function countJobs(ownerDb: OwnerDb) {
  const jobs = sql`graphile_worker.jobs`;
  return {
    queuedCount: await ownerDb.$count(jobs),
    failedCount: await ownerDb.$count(jobs, sql`last_error is not null`),
  };
}
