export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; the queue only needs it settled.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
