import { EVENTS } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import {
  anonymizeUser,
  findMemberAudience,
  markUserMessagesDeleted,
} from "../queries/deletion.js";
import { deleteUserSessions } from "../queries/sessions.js";
import { isSuspended } from "../utils/suspension.js";
import { restrictEmail } from "./emailRestrictions.js";
import { lockViewer } from "./locking.js";
import { notifyModerators } from "./moderatorAlerts.js";

/** Ends the account and erases its identity at once. The erasure job does the rest. */
export async function deleteAccount(context, viewer, { erase_messages }) {
  const { pool, clock, broadcaster } = context;
  const audience = await runTransaction(pool, async (transaction) => {
    const [user] = await lockViewer(transaction, viewer);
    const now = clock.now();
    if (isSuspended(user, now))
      await restrictEmail(context, transaction, user, "suspended");
    if (erase_messages) await markUserMessagesDeleted(transaction, user.id);
    await deleteUserSessions(transaction, user.id);
    await anonymizeUser(transaction, user.id, now);
    await notifyModerators(context, transaction, user.id);
    return findMemberAudience(transaction, user.id);
  });
  broadcaster.disconnectSockets(viewer.id);
  broadcaster.emitToAudience(audience, EVENTS.memberDeleted, {
    member_id: viewer.id,
    has_erased_messages: erase_messages,
  });
}
