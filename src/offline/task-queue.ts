/**
 * Runs storage tasks one at a time, so that a wipe also removes every write queued before it.
 * Storage is best effort: a failed task resolves to undefined.
 */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result | undefined> {
    const task = lastTask.then(runTask).catch(() => undefined);
    lastTask = task;
    return task;
  };
}
