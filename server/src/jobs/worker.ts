import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";

import type { Dependencies } from "../dependencies";
import type { Job } from "./job";

export function buildTaskList(jobs: Job[], dependencies: Dependencies): TaskList {
  const createTask = (job: Job) => async (payload: unknown) => {
    try {
      await job.runJob(job.payloadSchema.parse(payload), dependencies);
    } catch (error) {
      dependencies.logger.warn({ err: error, job: job.name }, "job failed");
      // The queue stores the thrown message, and an SMTP error can quote the recipient.
      throw new Error(`Job ${job.name} failed`, { cause: error });
    }
  };
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

export function startWorker(jobs: Job[], dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.ownerDb.$client,
    taskList: buildTaskList(jobs, dependencies),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger.debug({ level }, message)),
  });
}
