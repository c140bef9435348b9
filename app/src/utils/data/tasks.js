/** Rejection handler for background work that a later trigger repeats. */
export function ignoreError() {}

/** Returns a function that calls each of `cleanups` in order. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}

/** Returns `runExclusive(key, task)`, which runs the tasks of one key in series. */
export function createKeyedMutex() {
  const lastTasks = new Map();
  return function runExclusive(key, task) {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
    const lastTask = result.catch(ignoreError).then(() => {
      if (lastTasks.get(key) === lastTask) lastTasks.delete(key);
    });
    lastTasks.set(key, lastTask);
    return result;
  };
}

/**
 * Returns `runCoalesced(key, task)`. A call joins the run of its key that has
 * not started yet, and never one in progress, whose result may be outdated.
 */
export function createCoalescer(runExclusive = createKeyedMutex()) {
  const queuedRuns = new Map();
  return function runCoalesced(key, task) {
    if (!queuedRuns.has(key)) {
      const run = runExclusive(key, () => {
        queuedRuns.delete(key);
        return task();
      });
      queuedRuns.set(key, run);
    }
    return queuedRuns.get(key);
  };
}

/** Returns a timer for `callback`. `scheduleCall` does nothing while a call is pending. */
export function createTimer(callback) {
  let timeoutId = null;
  return {
    scheduleCall(delayMs) {
      timeoutId ??= setTimeout(() => {
        timeoutId = null;
        callback();
      }, delayMs);
    },
    isPending: () => timeoutId !== null,
    cancelCall() {
      clearTimeout(timeoutId);
      timeoutId = null;
    },
  };
}

/** Returns a timer that runs `callback` without delay, but at most once per `intervalMs`. */
export function createThrottle(callback, intervalMs) {
  let lastCallMs = -Infinity;
  const timer = createTimer(() => {
    lastCallMs = Date.now();
    callback();
  });
  return {
    scheduleCall: () =>
      timer.scheduleCall(Date.now() - lastCallMs < intervalMs ? intervalMs : 0),
    cancelCall: timer.cancelCall,
  };
}
