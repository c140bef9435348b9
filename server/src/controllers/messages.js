import { runTransaction } from "../gateways/database.js";
import { findMessagePage, findVisibleMessage } from "../queries/messages.js";
import { countReports } from "../queries/reports.js";
import { eraseMessageContent } from "../queries/retention.js";
import { serializeMessage } from "../serializers/messages.js";
import { RequestError } from "../utils/RequestError.js";
import { assertFound } from "./guards.js";
import { lockMessage } from "./locking.js";
import { changeMessageStatus } from "./messageEvents.js";

export async function listMessages({ pool }, viewer, { id, before, limit }) {
  const page = await findMessagePage(pool, {
    viewerId: viewer.id,
    conversationId: id,
    before,
    limit: limit + 1,
  });
  const { messages, revision } = assertFound(page);
  return {
    messages: messages.slice(0, limit).reverse().map(serializeMessage),
    has_more: messages.length > limit,
    revision,
  };
}

export async function getMessage({ pool }, viewer, { id }) {
  const row = assertFound(await findVisibleMessage(pool, viewer.id, id));
  return { message: serializeMessage(row) };
}

/** Content under an open report stays readable to moderators; other content is erased. */
export function deleteOwnMessage(context, viewer, { id }) {
  return runTransaction(context.pool, async (transaction) => {
    const { message } = await lockMessage(transaction, viewer, id);
    if (message.sender_id !== viewer.id || message.status === "removed") {
      assertFound(await findVisibleMessage(transaction, viewer.id, id));
      throw new RequestError("forbidden");
    }
    if (message.status === "deleted") return;
    await changeMessageStatus(context, transaction, message, "deleted");
    const { open_count } = await countReports(transaction, id);
    if (open_count === 0) await eraseMessageContent(transaction, [id]);
  });
}
