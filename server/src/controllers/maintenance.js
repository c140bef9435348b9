import { RETENTION_DAYS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import {
  completeDeletions,
  selectPendingDeletions,
} from "../queries/deletion.js";
import {
  deletePhoto,
  discardUnattachedPhotos,
  selectDiscardedPhotos,
} from "../queries/photos.js";
import {
  deleteAbandonedSignUps,
  deleteExpiredHashes,
  eraseMessageContent,
  eraseOrphanedReportNotes,
  lockExpiredMessages,
} from "../queries/retention.js";
import { addDays } from "../utils/time.js";
import { eraseAccountData, getReportHoldCutoff } from "./erasure.js";

async function eraseExpiredRows(pool, now) {
  await runTransaction(pool, async (transaction) => {
    const messages = await lockExpiredMessages(
      transaction,
      addDays(now, -RETENTION_DAYS.removedContent)
    );
    await eraseMessageContent(
      transaction,
      messages.map(({ id }) => id)
    );
  });
  await eraseOrphanedReportNotes(pool, getReportHoldCutoff(now));
  await discardUnattachedPhotos(
    pool,
    addDays(now, -RETENTION_DAYS.unattachedPhoto)
  );
  await deleteAbandonedSignUps(
    pool,
    addDays(now, -RETENTION_DAYS.abandonedSignUp)
  );
  await deleteExpiredHashes(pool, now);
}

/**
 * Erases deleted accounts and everything past its retention period. Files go
 * before their rows and `completed_at` is set last, so a rerun finishes a crashed run.
 */
export async function runMaintenance(context) {
  const { pool, clock, mediaStore } = context;
  const erasedRequestIds = [];
  for (const request of await selectPendingDeletions(pool)) {
    if (await eraseAccountData(context, request))
      erasedRequestIds.push(request.id);
  }
  await eraseExpiredRows(pool, clock.now());
  for (const { path } of await selectDiscardedPhotos(pool)) {
    await mediaStore.deletePhoto(path);
    await deletePhoto(pool, path);
  }
  await completeDeletions(pool, erasedRequestIds, clock.now());
}
