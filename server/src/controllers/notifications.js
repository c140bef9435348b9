import { setTimeout as delay } from "node:timers/promises";

import { ROOM_PUSH_INTERVAL_MS } from "@porchside/common";

import {
  claimPushRange,
  claimRecipients,
  selectDueUserIds,
  selectPendingMessages,
  selectReplies,
} from "../queries/notifications.js";
import { serializeNotification } from "../serializers/notifications.js";
import { addMilliseconds } from "../utils/time.js";

// Short, spaced batches leave the database and the event loop free for sends.
const RECIPIENT_BATCH_SIZE = 150;
const BATCH_DELAY_MS = 5;

export async function listPendingNotifications({ pool }, viewer) {
  const rows = await selectPendingMessages(pool, viewer.id);
  return {
    notifications: rows.map((row) =>
      serializeNotification(row, viewer.shows_notification_previews)
    ),
  };
}

/** Pushes to those of `userIds` whom `dispatch` (see claimRecipients) claims. */
async function sendPushes({ pool, pushGateway }, dispatch, userIds) {
  const rows = await claimRecipients(pool, dispatch, userIds);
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
}

/**
 * Pushes the conversation's messages since the last dispatch, at most once.
 * After a crash, listPendingNotifications still reports them.
 */
export async function dispatchPushes(context, conversationId) {
  const { pool, clock } = context;
  const now = clock.now();
  const { kind, first, last } = await claimPushRange(pool, conversationId);
  const isRoom = kind === "room";
  const nextPushAt = isRoom
    ? addMilliseconds(now, ROOM_PUSH_INTERVAL_MS)
    : "-infinity";
  const dispatch = { conversationId, dueAt: now, first, last, nextPushAt };

  const replies = isRoom ? await selectReplies(pool, dispatch) : [];
  for (const { sequence_number, recipient_id } of replies) {
    // A reply is due even during a coalescing period.
    const replyDispatch = {
      ...dispatch,
      dueAt: "infinity",
      first: sequence_number,
      last: sequence_number,
    };
    await sendPushes(context, replyDispatch, [recipient_id]);
  }

  const userIds = await selectDueUserIds(pool, dispatch);
  while (userIds.length > 0) {
    await sendPushes(context, dispatch, userIds.splice(-RECIPIENT_BATCH_SIZE));
    if (userIds.length > 0) await delay(BATCH_DELAY_MS);
  }
}
