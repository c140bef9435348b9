import { setImmediate } from "node:timers/promises";

/** Tracks the promises that a shutdown has to wait for. */
export function createTaskTracker() {
  const pendingTasks = new Set();
  return {
    trackTask(task) {
      pendingTasks.add(task);
      return task.finally(() => pendingTasks.delete(task));
    },
    /** Waits one event loop iteration past the last task, which may start another. */
    async waitForTasks() {
      do {
        await Promise.allSettled(pendingTasks);
        await setImmediate();
      } while (pendingTasks.size > 0);
    },
  };
}
