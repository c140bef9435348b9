import { RATE_LIMITS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { JOB_NAMES } from "../gateways/jobQueue.js";
import { findConversation } from "../queries/conversations.js";
import { lockConversations, lockUsers } from "../queries/locks.js";
import {
  insertMessages,
  selectSendChecks,
  selectSentMessages,
} from "../queries/sending.js";
import { serializeMessage } from "../serializers/messages.js";
import { addMilliseconds } from "../utils/time.js";
import { normalizeWords } from "../utils/words.js";
import { assertFound } from "./guards.js";
import { acceptEntry } from "./sendRules.js";

async function lockBatch(transaction, conversationId, entries) {
  const { member_a, member_b } = assertFound(
    await findConversation(transaction, conversationId)
  );
  const senderIds = entries.map((entry) => entry.sender_id);
  const users = await lockUsers(transaction, [
    ...senderIds,
    member_a,
    member_b,
  ]);
  const conversations = await lockConversations(transaction, [conversationId]);
  return { users, conversation: conversations.get(conversationId) };
}

function announceMessages(
  { pool, messageRelay, jobQueue, logger },
  { id, revision },
  messageCount
) {
  messageRelay.publishRange({
    conversationId: id,
    first: revision + 1,
    last: revision + messageCount,
  });
  // Not awaited: push work stays off the acknowledgement path.
  jobQueue
    .enqueueJob(pool, JOB_NAMES.dispatchPushes, id)
    .catch((error) => logger.warn(error, "push job was not enqueued"));
}

/**
 * Stores `entries` in one transaction (group commit). An entry is a validated
 * `message:send` payload plus `sender_id` and `session_id`. Returns `{message}`
 * or `{error}` for each entry; one refusal fails no other.
 */
export function sendMessages(context, conversationId, entries) {
  return runTransaction(context.pool, async (transaction) => {
    const { users, conversation } = await lockBatch(
      transaction,
      conversationId,
      entries
    );
    const now = context.clock.now();
    const checks = await selectSendChecks(transaction, {
      conversationId,
      entries: entries.map(({ body, ...entry }) => ({
        ...entry,
        words: normalizeWords(body),
      })),
      windowStart: addMilliseconds(now, -RATE_LIMITS.messages.windowMs),
    });

    const newMessages = [];
    const batch = { conversation, users, newMessages, now };
    const outcomes = entries.map((entry, index) => {
      try {
        return { messageId: acceptEntry(batch, entry, checks[index]) };
      } catch (error) {
        return { error };
      }
    });
    if (newMessages.length > 0) {
      await insertMessages(transaction, {
        conversation,
        messages: newMessages,
        now,
      });
      transaction.afterCommit(() =>
        announceMessages(context, conversation, newMessages.length)
      );
    }

    const rows = await selectSentMessages(
      transaction,
      outcomes.map(({ messageId }) => messageId)
    );
    const messagesById = new Map(
      rows.map((row) => [row.id, serializeMessage(row)])
    );
    return outcomes.map(({ messageId, error }) =>
      error ? { error } : { message: messagesById.get(messageId) }
    );
  });
}
