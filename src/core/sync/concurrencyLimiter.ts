import type { TaskQueue } from '../util/taskQueue';

/** Of the waiting tasks, the latest starts first: it belongs to what is on screen now. */
export function createConcurrencyLimiter(maxRunningCount: number): TaskQueue {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return {
    async runTask(task) {
      if (runningCount < maxRunningCount) runningCount += 1;
      else await new Promise<void>((resolve) => waitingTasks.push(resolve));
      try {
        return await task();
      } finally {
        const startNextTask = waitingTasks.pop();
        if (startNextTask) startNextTask();
        else runningCount -= 1;
      }
    },
  };
}
