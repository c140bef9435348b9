import { runTransaction } from "../gateways/database.js";
import { findMessage, updateRemovalTime } from "../queries/messages.js";
import { findAction, markActionsUndone } from "../queries/moderationActions.js";
import { RequestError } from "../utils/RequestError.js";
import { recordAction } from "./auditLog.js";
import { assertFound } from "./guards.js";
import { lockMessageRows, lockViewer } from "./locking.js";
import { changeMessageStatus } from "./messageEvents.js";
import { notifyModerators } from "./moderatorAlerts.js";
import { sendNotice } from "./notices.js";
import { undoSuspensions } from "./suspensions.js";

async function undoRemoval(
  context,
  transaction,
  { moderatorId, memberId, actionIds },
  message
) {
  await markActionsUndone(transaction, actionIds, context.clock.now());
  await updateRemovalTime(transaction, message.id, null);
  await changeMessageStatus(context, transaction, message, "visible");
  const action = await recordAction(context, transaction, {
    kind: "restore",
    moderatorId,
    memberId,
    messageId: message.id,
  });
  await sendNotice(context, transaction, action);
}

/** Undoes the removal or suspension `id` of the audit log. */
export function undoAction(context, moderator, { id }) {
  return runTransaction(context.pool, async (transaction) => {
    const actionKey = {
      moderatorId: moderator.id,
      now: context.clock.now(),
      actionId: id,
    };
    const { kind, member_id, message_id } = assertFound(
      await findAction(transaction, actionKey)
    );
    await lockViewer(transaction, moderator, member_id);
    const message =
      kind === "remove" && (await findMessage(transaction, message_id));
    if (message) await lockMessageRows(transaction, [message]);

    const { can_undo } = await findAction(transaction, actionKey);
    if (!can_undo)
      throw new RequestError("already_reviewed", {
        message: "This can no longer be undone.",
      });
    const fields = {
      moderatorId: moderator.id,
      memberId: member_id,
      actionIds: [id],
    };
    if (message) {
      await undoRemoval(context, transaction, fields, message);
    } else {
      await undoSuspensions(context, transaction, fields);
    }
    await notifyModerators(context, transaction, member_id);
  });
}
