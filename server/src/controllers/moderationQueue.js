import {
  findReviewableMessage,
  selectMessageContext,
  selectQueueItems,
} from "../queries/moderationQueue.js";
import { serializeMessageForModerator } from "../serializers/messages.js";
import { serializeQueueItem } from "../serializers/moderation.js";
import { assertFound } from "./guards.js";

export async function listQueueItems({ pool, clock }, moderator) {
  const rows = await selectQueueItems(pool, moderator.id);
  return {
    queue_items: rows.map((row) => serializeQueueItem(row, clock.now())),
    open_count: rows[0]?.open_count ?? 0,
    oldest_reported_at: rows[0]?.oldest_reported_at ?? null,
  };
}

export async function getReportContext({ pool }, moderator, { id }) {
  const message = await findReviewableMessage(pool, moderator.id, id);
  assertFound(message?.has_open_report);
  const rows = await selectMessageContext(pool, message);
  return { messages: rows.map(serializeMessageForModerator) };
}

/** Returns the file of a photo in the reviewable message `id` or in its context. */
export async function getReviewPhotoFilePath(
  { pool, mediaStore },
  moderator,
  { id, path, size }
) {
  const message = assertFound(
    await findReviewableMessage(pool, moderator.id, id)
  );
  const rows = message.has_open_report
    ? await selectMessageContext(pool, message)
    : [message];
  assertFound(
    rows.some((row) => serializeMessageForModerator(row).photo_path === path)
  );
  return mediaStore.getFilePath(path, size);
}
