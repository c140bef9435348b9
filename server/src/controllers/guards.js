import { RequestError } from "../utils/RequestError.js";
import { isSuspended } from "../utils/suspension.js";
import { formatTimestamp } from "../utils/time.js";

/** Returns `value`, or throws `not_found` when it is falsy. */
export function assertFound(value) {
  if (!value) throw new RequestError("not_found");
  return value;
}

export function assertNotSuspended(user, now) {
  if (isSuspended(user, now)) {
    throw new RequestError("suspended", {
      suspended_until: formatTimestamp(user.suspended_until),
    });
  }
}

/** Throws `not_found` unless `conversation` is a room or a thread of `userId`. */
export function assertParticipant({ kind, member_a, member_b }, userId) {
  assertFound(kind === "room" || member_a === userId || member_b === userId);
}

/** Throws the same `blocked` error for every cause, so that a block is not disclosed. */
export function assertReachable({ recipient, thread, hasBlock }) {
  const isAccepted =
    thread?.last_message_at || recipient.allows_direct_messages;
  if (hasBlock || recipient.status === "deleted" || !isAccepted) {
    throw new RequestError("blocked");
  }
}
