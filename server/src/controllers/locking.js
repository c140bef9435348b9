import {
  lockConversations,
  lockMessages,
  lockUsers,
} from "../queries/locks.js";
import { findMessage } from "../queries/messages.js";
import { RequestError } from "../utils/RequestError.js";
import { assertFound } from "./guards.js";

/** Locks `viewer` and `otherUserId`, and returns their current rows in that order. */
export async function lockViewer(transaction, viewer, otherUserId) {
  const users = await lockUsers(transaction, [viewer.id, otherUserId]);
  const user = users.get(viewer.id);
  if (!user || user.status === "deleted")
    throw new RequestError("unauthorized");
  return [user, users.get(otherUserId)];
}

/** Like lockViewer, where `memberId` must be another member, current or former. */
export async function lockMemberPair(transaction, viewer, memberId) {
  if (memberId === viewer.id) {
    throw new RequestError("invalid_request", {
      message: "member_id must not be the caller's own id",
      field: "member_id",
    });
  }
  const [user, member] = await lockViewer(transaction, viewer, memberId);
  assertFound(member?.agreed_at);
  return [user, member];
}

/** Locks the conversations of `messages`, then the messages, and returns them by id. */
export async function lockMessageRows(transaction, messages) {
  const conversations = await lockConversations(
    transaction,
    messages.map((message) => message.conversation_id)
  );
  return {
    conversations,
    messages: await lockMessages(
      transaction,
      messages.map(({ id }) => id)
    ),
  };
}

/** Locks `viewer` and the author of `messageId`; the message itself stays unlocked. */
export async function lockViewerAndAuthor(transaction, viewer, messageId) {
  const message = assertFound(await findMessage(transaction, messageId));
  const [user, author] = await lockViewer(
    transaction,
    viewer,
    message.sender_id
  );
  return { user, author, message };
}

/** Takes every lock that a change by `viewer` to one message needs. */
export async function lockMessage(transaction, viewer, messageId) {
  const { user, author, message } = await lockViewerAndAuthor(
    transaction,
    viewer,
    messageId
  );
  const { conversations, messages } = await lockMessageRows(transaction, [
    message,
  ]);
  return {
    user,
    author,
    conversation: conversations.get(message.conversation_id),
    message: messages.get(messageId),
  };
}
