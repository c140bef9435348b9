import { BACKUP_RETENTION_DAYS, RETENTION_DAYS } from "@porchside/common";

import {
  countPendingErasures,
  summarizeOpenReports,
} from "../queries/diagnostics.js";
import { selectModerators } from "../queries/users.js";
import { addDays } from "../utils/time.js";

// A later erasure would leave the data in a backup past the promised limit.
const MAX_HOLD_DAYS =
  RETENTION_DAYS.reportedContentErasure - BACKUP_RETENTION_DAYS;

export async function getServiceStatus({ pool, clock }) {
  const { oldest_reported_at, ...reportCounts } =
    await summarizeOpenReports(pool);
  const now = clock.now();
  return {
    moderator_count: (await selectModerators(pool)).length,
    ...reportCounts,
    oldest_report_age_ms:
      oldest_reported_at && Math.max(now - oldest_reported_at, 0),
    ...(await countPendingErasures(pool, {
      erasureCutoff: addDays(now, -RETENTION_DAYS.accountErasure),
      holdCutoff: addDays(now, -MAX_HOLD_DAYS),
    })),
  };
}

export function sendTestMail({ mailer }, email) {
  return mailer.sendMail({
    to: email,
    subject: "Porchside test e-mail",
    text: "Porchside can send e-mail to this address.\n",
  });
}
