import { ROOM_PUSH_INTERVAL_MS } from "@porchside/common";

import {
  claimDueRecipients,
  claimPushRange,
  claimReplyRecipient,
  RECIPIENT_BATCH_SIZE,
  selectPendingMessages,
  selectReplies,
} from "../queries/notifications.js";
import { serializeNotification } from "../serializers/notifications.js";
import { addMilliseconds } from "../utils/time.js";

export async function listPendingNotifications({ pool }, viewer) {
  const rows = await selectPendingMessages(pool, viewer.id);
  return {
    notifications: rows.map((row) =>
      serializeNotification(row, viewer.shows_notification_previews)
    ),
  };
}

/** Pushes each of `rows` to its `user_ids` and returns the number of pushes. */
async function sendPushes(pushGateway, rows) {
  const sends = rows.flatMap((row) => {
    const { title, body, data } = serializeNotification(
      row,
      row.shows_notification_previews
    );
    return row.user_ids.map((userId) =>
      pushGateway.send(userId, title, body, data)
    );
  });
  await Promise.all(sends);
  return sends.length;
}

/**
 * Pushes the conversation's messages since the last dispatch, at most once.
 * After a crash, listPendingNotifications still reports them.
 */
export async function dispatchPushes(
  { pool, clock, pushGateway },
  conversationId
) {
  const now = clock.now();
  const { kind, first, last } = await claimPushRange(pool, conversationId);
  const isRoom = kind === "room";
  const nextPushAt = isRoom
    ? addMilliseconds(now, ROOM_PUSH_INTERVAL_MS)
    : "-infinity";
  const range = { conversationId, first, last, nextPushAt };

  const replies = isRoom ? await selectReplies(pool, range) : [];
  for (const { sequence_number, recipient_id } of replies) {
    const replyRange = {
      ...range,
      first: sequence_number,
      last: sequence_number,
    };
    await sendPushes(
      pushGateway,
      await claimReplyRecipient(pool, replyRange, recipient_id)
    );
  }

  let pushCount;
  do {
    pushCount = await sendPushes(
      pushGateway,
      await claimDueRecipients(pool, range, now)
    );
  } while (pushCount === RECIPIENT_BATCH_SIZE);
}
