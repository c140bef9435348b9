import { EVENTS } from "@porchside/common";

import { createBatchQueue } from "../utils/batchQueue.js";

/**
 * The vendor-free push gateway: emits to a member's connected devices, which
 * show a local notification. Identical pushes share one broadcast.
 */
export function createPushGateway(broadcaster) {
  const enqueueRecipient = createBatchQueue((notificationJson, userIds) =>
    broadcaster.emitToMembers(
      userIds,
      EVENTS.notificationNew,
      JSON.parse(notificationJson)
    )
  );
  return {
    send(userId, title, body, data) {
      enqueueRecipient(JSON.stringify({ title, body, data }), userId);
    },
  };
}
