import { sql } from "drizzle-orm";

import type { OwnerDb } from "../db/connect";

// By default graphile-worker keeps a dead worker's jobs locked for four hours, and waits up to
// six hours between retries. Its administrative functions shorten both to about a minute.

/** Stored as the `last_error` of a job that frequent retries would not help. */
export const RECIPIENT_REFUSED = "recipient refused";

/** A worker that holds a job for longer is presumed dead. If it is alive, the job runs twice. */
const LOCK_TIMEOUT = "1 minute";
const RETRY_DELAY = "30 seconds";
/** Outlasts an outage over a weekend. An older job backs off until its attempts run out. */
const FREQUENT_RETRY_PERIOD = "3 days";
/** The queue waits e^attempts seconds, which exceeds RETRY_DELAY above this count. */
const MAX_COUNTED_ATTEMPTS = 3;

export async function recoverJobs(ownerDb: OwnerDb): Promise<void> {
  await ownerDb.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - ${LOCK_TIMEOUT}::interval
    ))`);
  await ownerDb.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where attempts > ${MAX_COUNTED_ATTEMPTS}
          and created_at > now() - ${FREQUENT_RETRY_PERIOD}::interval
          and last_error <> ${RECIPIENT_REFUSED}
      ),
      run_at := now() + ${RETRY_DELAY}::interval,
      attempts := ${MAX_COUNTED_ATTEMPTS}
    )`);
}
