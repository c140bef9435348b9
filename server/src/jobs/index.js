import { runMaintenance } from "../controllers/maintenance.js";
import { sendUrgentReportMail } from "../controllers/moderatorAlerts.js";
import { dispatchPushes } from "../controllers/notifications.js";
import { runWithUntimedPool } from "../gateways/database.js";
import { JOB_NAMES } from "../gateways/jobQueue.js";

/** Starts this process's workers. Each job runs in one process. */
export async function startJobWorkers(context) {
  const { pool, logger, jobQueue } = context;
  await jobQueue.startWorker(
    JOB_NAMES.dispatchPushes,
    { pollingIntervalSeconds: 0.5, batchSize: 200 },
    (conversationId) => dispatchPushes(context, conversationId)
  );
  await jobQueue.startWorker(
    JOB_NAMES.alertModerator,
    { pollingIntervalSeconds: 0.5 },
    (moderatorId) => sendUrgentReportMail(context, moderatorId)
  );
  await jobQueue.startWorker(
    JOB_NAMES.runMaintenance,
    { pollingIntervalSeconds: 10 },
    () =>
      runWithUntimedPool(pool, logger, (untimedPool) =>
        runMaintenance({ ...context, pool: untimedPool })
      )
  );
  await jobQueue.scheduleJob(JOB_NAMES.runMaintenance, "*/10 * * * *");
}
