import { EVENTS } from "@porchside/common";

import {
  advanceMessageRevision,
  findBroadcastMessage,
  updateMessageStatus,
} from "../queries/messages.js";
import { serializeMessage } from "../serializers/messages.js";

/** Gives the locked `message` a new revision. Returns its row and the base event payload. */
export async function reviseMessage(transaction, message) {
  await advanceMessageRevision(transaction, message);
  const row = await findBroadcastMessage(transaction, message.id);
  const payload = {
    conversation_id: row.conversation_id,
    message_id: row.id,
    revision: row.revision,
  };
  return { row, payload };
}

/** Emits `payload` to `audience`, with `privateFields` added for `memberId` alone. */
export function emitWithPrivateFields(
  broadcaster,
  { audience, event, payload, memberId, privateFields }
) {
  const excludedIds = [...audience.excluded_ids, memberId];
  broadcaster.emitToAudience(
    { ...audience, excluded_ids: excludedIds },
    event,
    payload
  );
  broadcaster.emitToMembers([memberId], event, {
    ...payload,
    ...privateFields,
  });
}

/** Sets the `status` of the locked `message` and tells its audience after the commit. */
export async function changeMessageStatus(
  { broadcaster },
  transaction,
  message,
  status
) {
  await updateMessageStatus(transaction, message.id, status);
  const { row, payload } = await reviseMessage(transaction, message);
  const { audience, is_support_offered } = row;
  const emittersByStatus = {
    visible: () =>
      broadcaster.emitToAudience(
        audience,
        EVENTS.messageRestored,
        serializeMessage(row)
      ),
    removed: () =>
      broadcaster.emitToAudience(audience, EVENTS.messageRemoved, payload),
    deleted: () =>
      broadcaster.emitToAudience(audience, EVENTS.messageDeleted, payload),
    hidden: () =>
      emitWithPrivateFields(broadcaster, {
        // A repeat would tell other members that a report cites self-harm risk.
        audience:
          message.status === "hidden"
            ? { ...audience, member_ids: [] }
            : audience,
        event: EVENTS.messageHidden,
        payload,
        memberId: message.sender_id,
        privateFields: { is_support_offered },
      }),
  };
  transaction.afterCommit(emittersByStatus[status]);
}
