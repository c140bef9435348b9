import { EVENTS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { hasDeletedMember } from "../queries/conversations.js";
import { findVisibleMessage } from "../queries/messages.js";
import {
  deleteReaction,
  insertReaction,
  refreshReactionCounts,
} from "../queries/reactions.js";
import { serializeMessage } from "../serializers/messages.js";
import { RequestError } from "../utils/RequestError.js";
import { assertFound, assertNotSuspended } from "./guards.js";
import { lockMessage } from "./locking.js";
import { emitWithPrivateFields, reviseMessage } from "./messageEvents.js";

function changeReaction(
  { pool, clock, broadcaster },
  viewer,
  { id, emoji },
  writeReaction
) {
  return runTransaction(pool, async (transaction) => {
    const { user, conversation } = await lockMessage(transaction, viewer, id);
    const now = clock.now();
    assertNotSuspended(user, now);
    const previousRow = await findVisibleMessage(transaction, viewer.id, id);
    assertFound(previousRow?.status === "visible");
    if (
      conversation.kind === "dm" &&
      (await hasDeletedMember(transaction, conversation))
    ) {
      throw new RequestError("blocked");
    }
    if (
      !(await writeReaction(transaction, {
        messageId: id,
        userId: viewer.id,
        emoji,
        now,
      }))
    ) {
      return { message: serializeMessage(previousRow) };
    }

    await refreshReactionCounts(transaction, [id]);
    const { row, payload } = await reviseMessage(transaction, previousRow);
    const message = serializeMessage(
      await findVisibleMessage(transaction, viewer.id, id)
    );
    transaction.afterCommit(() =>
      emitWithPrivateFields(broadcaster, {
        audience: row.audience,
        event: EVENTS.reactionChanged,
        payload: { ...payload, reaction_counts: message.reaction_counts },
        memberId: viewer.id,
        privateFields: { viewer_reactions: message.viewer_reactions },
      })
    );
    return { message };
  });
}

export function addReaction(context, viewer, input) {
  return changeReaction(context, viewer, input, insertReaction);
}

export function removeReaction(context, viewer, input) {
  return changeReaction(context, viewer, input, deleteReaction);
}
