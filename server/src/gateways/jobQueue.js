import PgBoss from "pg-boss";

import { createTaskTracker } from "../utils/taskTracker.js";

export const JOB_NAMES = {
  dispatchPushes: "dispatch-pushes",
  alertModerator: "alert-moderator",
  runMaintenance: "run-maintenance",
};

const QUEUE_OPTIONS = {
  // At most one waiting job per key.
  policy: "short",
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 600,
};

// Concurrent createQueue calls deadlock, so processes that start together take a lock.
async function createQueues(boss, pool) {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('create_queues'))");
    for (const name of Object.values(JOB_NAMES)) {
      await boss.createQueue(name, QUEUE_OPTIONS);
    }
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Starts pg-boss. A job carries one id and no content. */
export async function createJobQueue(pool, logger) {
  const { trackTask, waitForTasks } = createTaskTracker();
  const createExecutor = (database) => ({
    executeSql: (text, values) => trackTask(database.query(text, values)),
  });
  const boss = new PgBoss({
    db: createExecutor(pool),
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  });
  boss.on("error", (error) => logger.error({ err: error }, "job queue failed"));
  await boss.start();
  await createQueues(boss, pool);

  return {
    /** With a transaction as `database`, the job commits or rolls back with it. */
    enqueueJob(database, name, id) {
      return boss.send(
        name,
        { id },
        { singletonKey: id, db: createExecutor(database) }
      );
    },
    scheduleJob(name, cronExpression) {
      return boss.schedule(name, cronExpression, {});
    },
    startWorker(name, options, handleJob) {
      return boss.work(name, options, async (jobs) => {
        try {
          for (const job of jobs) await trackTask(handleJob(job.data.id));
        } catch (error) {
          logger.error({ err: error, job: name }, "job failed");
          throw new Error(`job ${name} failed; see the server log`);
        }
      });
    },
    async stop() {
      await boss.stop({ timeout: 10_000 });
      // pg-boss waits neither for a job that it is fetching nor for a completion query.
      await waitForTasks();
    },
  };
}
