import { runTransaction } from "../gateways/database.js";
import { findUserByKey, updateUserRole } from "../queries/operatorAccounts.js";
import { deletePendingUser, selectModerators } from "../queries/users.js";
import { serializeUser } from "../serializers/users.js";
import { calculateSuspensionEnd } from "../utils/suspension.js";
import { emitUserChanged, getAccount } from "./account.js";
import { deleteAccount } from "./deletion.js";
import { lockViewer } from "./locking.js";
import { notifyModerators } from "./moderatorAlerts.js";
import { suspendMember } from "./suspensions.js";

/** Returns the users row of a lowercase e-mail address or display name. */
export async function getUserByKey({ pool }, accountKey) {
  const user = await findUserByKey(pool, accountKey);
  if (!user) throw new Error(`no account matches "${accountKey}"`);
  return user;
}

/** Commits `applyChange(transaction, user)` on the locked member with `email`. */
async function changeMember(context, email, applyChange) {
  const account = await getUserByKey(context, email);
  return runTransaction(context.pool, async (transaction) => {
    const [user] = await lockViewer(transaction, account);
    if (user.agreed_at === null)
      throw new Error(`${email} has not finished signing up`);
    return applyChange(transaction, user);
  });
}

export async function setRole(context, email, role) {
  const user = await changeMember(context, email, (transaction, { id }) =>
    updateUserRole(transaction, id, role)
  );
  emitUserChanged(context, user);
  return user;
}

export async function listModerators({ pool, clock }) {
  const users = await selectModerators(pool);
  return users.map((user) => serializeUser(user, clock.now()));
}

/** The audit log entry has no moderator. Any moderator can undo it. */
export function suspendAccount(context, email, { duration, reason }) {
  return changeMember(context, email, async (transaction, { id }) => {
    const user = await suspendMember(context, transaction, {
      memberId: id,
      reason,
      suspendedUntil: calculateSuspensionEnd(duration, context.clock.now()),
    });
    await notifyModerators(context, transaction, id);
    return getAccount(context, user);
  });
}

/** Deletes a member's account as the app does, or an unfinished sign-up entirely. */
export async function deleteAccountByEmail(context, email, options) {
  const account = await getUserByKey(context, email);
  const user = await runTransaction(context.pool, async (transaction) => {
    const [lockedUser] = await lockViewer(transaction, account);
    await deletePendingUser(transaction, lockedUser.id);
    return lockedUser;
  });
  if (user.agreed_at !== null) await deleteAccount(context, user, options);
}
