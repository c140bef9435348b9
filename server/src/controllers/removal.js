import { updateRemovalTime } from "../queries/messages.js";
import { recordAction } from "./auditLog.js";
import { changeMessageStatus } from "./messageEvents.js";
import { sendNotice } from "./notices.js";

/** Removes the locked `message` and records `actionFields` (see insertAction). */
export async function applyRemoval(
  context,
  transaction,
  { message, actionFields, notifiesAuthor }
) {
  await updateRemovalTime(transaction, message.id, context.clock.now());
  // A message that its author deleted stays deleted, so that no undo republishes it.
  if (message.status !== "deleted")
    await changeMessageStatus(context, transaction, message, "removed");
  const action = await recordAction(context, transaction, {
    ...actionFields,
    kind: "remove",
    messageId: message.id,
  });
  if (notifiesAuthor) await sendNotice(context, transaction, action);
}
