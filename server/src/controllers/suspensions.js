import { runTransaction } from "../gateways/database.js";
import { markActionsUndone } from "../queries/moderationActions.js";
import {
  selectActiveSuspensions,
  selectSuspendedMembers,
  updateUserSuspension,
} from "../queries/suspensions.js";
import { RequestError } from "../utils/RequestError.js";
import { emitUserChanged } from "./account.js";
import { recordAction } from "./auditLog.js";
import { assertFound } from "./guards.js";
import { lockMemberPair } from "./locking.js";
import { notifyModerators } from "./moderatorAlerts.js";
import { sendNotice } from "./notices.js";

// The longest suspension in force decides, so a shorter one never replaces it.
async function refreshSuspension(context, transaction, memberId) {
  const [longest] = await selectActiveSuspensions(
    transaction,
    memberId,
    context.clock.now()
  );
  const user = await updateUserSuspension(transaction, memberId, longest);
  transaction.afterCommit(() => emitUserChanged(context, user));
  return user;
}

/** Suspends the locked member that `fields` (see insertAction) names. Returns the user. */
export async function suspendMember(context, transaction, fields) {
  const action = await recordAction(context, transaction, {
    ...fields,
    kind: "suspend",
  });
  const user = await refreshSuspension(context, transaction, action.member_id);
  await sendNotice(context, transaction, action);
  return user;
}

/** Undoes the suspensions `actionIds` of the locked member. */
export async function undoSuspensions(
  context,
  transaction,
  { moderatorId, memberId, actionIds }
) {
  await markActionsUndone(transaction, actionIds, context.clock.now());
  const action = await recordAction(context, transaction, {
    kind: "reinstate",
    moderatorId,
    memberId,
  });
  const user = await refreshSuspension(context, transaction, memberId);
  if (user.status === "active") await sendNotice(context, transaction, action);
}

export async function listSuspensions({ pool, clock }, moderator) {
  return {
    suspensions: await selectSuspendedMembers(pool, moderator.id, clock.now()),
  };
}

export function reinstateMember(context, moderator, { member_id }) {
  return runTransaction(context.pool, async (transaction) => {
    const [, member] = await lockMemberPair(transaction, moderator, member_id);
    assertFound(member.status !== "deleted");
    const suspensions = await selectActiveSuspensions(
      transaction,
      member_id,
      context.clock.now()
    );
    if (suspensions.length === 0) throw new RequestError("already_reviewed");
    await undoSuspensions(context, transaction, {
      moderatorId: moderator.id,
      memberId: member_id,
      actionIds: suspensions.map(({ id }) => id),
    });
    await notifyModerators(context, transaction, member_id);
  });
}
