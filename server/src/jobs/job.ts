import { sql } from "drizzle-orm";
import type * as z from "zod";

import { db } from "../db/scope";
import type { Dependencies } from "../dependencies";

export type JobDependencies = Pick<Dependencies, "ownerDb" | "messenger" | "clock">;

export interface Job<Payload = unknown> {
  name: string;
  /** Payloads hold ids, never names, contacts or text. */
  payloadSchema: z.ZodType<Payload>;
  /** A cron pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  /** A rejection is retried with exponential backoff. */
  runJob(payload: Payload, dependencies: JobDependencies): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Queues one job per payload in the current scope's transaction. */
export async function enqueueJobs<Payload>(job: Job<Payload>, payloads: Payload[]): Promise<void> {
  await db.execute(sql`select enqueue_jobs(${job.name}, ${JSON.stringify(payloads)})`);
}
