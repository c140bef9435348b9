import { RETENTION_DAYS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import {
  deletePersonalRows,
  selectAffectedMessages,
} from "../queries/deletion.js";
import { lockMessages, lockUsers } from "../queries/locks.js";
import { updateMessageStatus } from "../queries/messages.js";
import { refreshReactionCounts } from "../queries/reactions.js";
import { closeReports } from "../queries/reports.js";
import { eraseMessageContent } from "../queries/retention.js";
import { addDays } from "../utils/time.js";

/** Open reports stop holding data from before this time, a day inside the retention limit. */
export function getReportHoldCutoff(now) {
  return addDays(now, 1 - RETENTION_DAYS.reportedContentErasure);
}

function getIds(rows) {
  return rows.map(({ id }) => id);
}

// Nobody reviewed these messages, so the hidden ones are not republished.
async function expireReports(transaction, messages, now) {
  await closeReports(transaction, {
    messageIds: getIds(messages),
    status: "dismissed",
    now,
  });
  for (const { id, status } of messages) {
    if (status === "hidden")
      await updateMessageStatus(transaction, id, "deleted");
  }
}

/**
 * Erases the remaining rows of a deleted account and discards its photos.
 * Returns false while content under an open report is kept. Safe to repeat.
 */
export function eraseAccountData({ pool, clock }, { user_id, requested_at }) {
  return runTransaction(pool, async (transaction) => {
    const now = clock.now();
    await lockUsers(transaction, [user_id]);
    const messages = await selectAffectedMessages(transaction, user_id);
    await lockMessages(transaction, getIds(messages));

    const reactions = await deletePersonalRows(transaction, user_id);
    await refreshReactionCounts(
      transaction,
      reactions.map((reaction) => reaction.message_id)
    );

    const ownMessages = messages.filter((message) => message.is_own);
    const isHoldExpired = requested_at <= getReportHoldCutoff(now);
    if (isHoldExpired) await expireReports(transaction, ownMessages, now);
    const erasableMessages = ownMessages.filter(
      (message) => isHoldExpired || !message.has_open_report
    );
    await eraseMessageContent(transaction, getIds(erasableMessages));
    return erasableMessages.length === ownMessages.length;
  });
}
