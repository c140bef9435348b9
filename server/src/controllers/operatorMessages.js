import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { MESSAGE_PAGE_SIZE } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { lockUsers } from "../queries/locks.js";
import { findMessage } from "../queries/messages.js";
import {
  findEvidence,
  selectMatchingMessages,
} from "../queries/operatorMessages.js";
import { deletePhoto } from "../queries/photos.js";
import { closeReports } from "../queries/reports.js";
import { eraseMessageContent } from "../queries/retention.js";
import { addDays } from "../utils/time.js";
import { lockMessageRows } from "./locking.js";
import { notifyModerators } from "./moderatorAlerts.js";
import { getUserByKey } from "./operatorAccounts.js";
import { applyRemoval } from "./removal.js";

function assertMessageFound(message, messageId) {
  if (!message) throw new Error(`no message has the id ${messageId}`);
}

async function readPhoto({ mediaStore }, { photo_path }) {
  return photo_path && readFile(mediaStore.getFilePath(photo_path, "full"));
}

function hashPhoto(photo) {
  return photo && createHash("sha256").update(photo).digest("hex");
}

async function resolveUserId(context, accountKey) {
  if (accountKey === undefined) return null;
  return (await getUserByKey(context, accountKey)).id;
}

/** Returns one page of matches. `photo_sha256` identifies copies without showing them. */
export async function searchMessages(context, filters) {
  const rows = await selectMatchingMessages(context.pool, {
    authorId: await resolveUserId(context, filters.author),
    recipientId: await resolveUserId(context, filters.recipient),
    roomId: filters.room,
    text: filters.text,
    startTime: filters.since,
    endTime: filters.until && addDays(filters.until, 1),
    requiresPhoto: filters.withPhoto,
    requiresReport: filters.reported,
    limit: MESSAGE_PAGE_SIZE + 1,
    offset: (filters.page - 1) * MESSAGE_PAGE_SIZE,
  });
  const messages = [];
  for (const row of rows.slice(0, MESSAGE_PAGE_SIZE)) {
    const photo_sha256 = await readPhoto(context, row).then(
      hashPhoto,
      () => "unreadable"
    );
    messages.push({ ...row, photo_sha256 });
  }
  return { messages, has_more: rows.length > MESSAGE_PAGE_SIZE };
}

/** Returns the `record` of a message in any status, and its `photo` bytes or null. */
export async function collectEvidence(context, messageId) {
  const message = await findEvidence(context.pool, messageId);
  assertMessageFound(message, messageId);
  if (message.body === null)
    throw new Error(`the content of message ${messageId} is already erased`);
  const photo = await readPhoto(context, message);
  return {
    record: {
      exported_at: context.clock.now(),
      ...message,
      photo_sha256: hashPhoto(photo),
    },
    photo,
  };
}

/**
 * Removes any message, an unreported direct message included, and erases its
 * text and photo at once, so that moderators can neither read nor restore it.
 */
export async function eraseMessage(context, messageId, reason) {
  const { pool, clock, mediaStore } = context;
  const target = await findMessage(pool, messageId);
  assertMessageFound(target, messageId);
  const { photo_path } = await runTransaction(pool, async (transaction) => {
    const users = await lockUsers(transaction, [target.sender_id]);
    const author = users.get(target.sender_id);
    const { messages } = await lockMessageRows(transaction, [target]);
    const message = messages.get(messageId);
    await closeReports(transaction, {
      messageIds: [messageId],
      status: "actioned",
      now: clock.now(),
    });
    if (message.removed_at === null && message.body !== null)
      await applyRemoval(context, transaction, {
        message,
        actionFields: { memberId: author.id, reason },
        notifiesAuthor: author.status !== "deleted",
      });
    await eraseMessageContent(transaction, [messageId]);
    await notifyModerators(context, transaction, author.id);
    return message;
  });
  if (photo_path) {
    await mediaStore.deletePhoto(photo_path);
    await deletePhoto(pool, photo_path);
  }
}
