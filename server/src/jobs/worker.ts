import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";

import type { Dependencies } from "../dependencies";
import { RecipientRefusedError } from "../outbound/recipient-refused-error";
import type { Job } from "./job";
import { RECIPIENT_REFUSED, recoverJobs } from "./recovery";

const SUPERVISION_INTERVAL_MS = 10_000;

export interface Worker {
  /** Waits for the running jobs to finish. */
  stop: () => Promise<void>;
}

export function buildTaskList(jobs: Job[], dependencies: Dependencies): TaskList {
  const createTask = (job: Job) => async (payload: unknown) => {
    try {
      await job.runJob(job.payloadSchema.parse(payload), dependencies);
    } catch (error) {
      dependencies.logger.warn({ err: error, job: job.name }, "job failed");
      // The queue stores the thrown message, and an SMTP error can quote the recipient.
      const message =
        error instanceof RecipientRefusedError ? RECIPIENT_REFUSED : `Job ${job.name} failed`;
      throw new Error(message, { cause: error });
    }
  };
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

function startRunner(jobs: Job[], dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.ownerDb.$client,
    taskList: buildTaskList(jobs, dependencies),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger.debug({ level }, message)),
    // If a job's outcome cannot be stored, a batching runner stops. Without batching, the same
    // failure is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until stopped, recovers stalled ones, and replaces a runner that an outage stopped. */
export async function startWorker(jobs: Job[], dependencies: Dependencies): Promise<Worker> {
  let runner: Runner | undefined;
  let timer: NodeJS.Timeout | undefined;

  const logFailure = (error: unknown) =>
    dependencies.logger.warn({ err: error }, "job queue failed");

  async function superviseQueue(): Promise<void> {
    await recoverJobs(dependencies.ownerDb);
    if (runner) return;
    runner = await startRunner(jobs, dependencies);
    runner.promise.finally(() => (runner = undefined)).catch(logFailure);
  }

  async function runCycle(): Promise<void> {
    await superviseQueue().catch(logFailure);
    timer = setTimeout(() => {
      currentCycle = runCycle();
    }, SUPERVISION_INTERVAL_MS);
  }

  let currentCycle = runCycle();
  await currentCycle;
  return {
    stop: async () => {
      await currentCycle;
      clearTimeout(timer);
      await runner?.stop().catch(logFailure);
    },
  };
}
