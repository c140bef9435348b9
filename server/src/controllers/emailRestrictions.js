import { RETENTION_DAYS } from "@porchside/common";

import {
  deleteEmailRestriction,
  findEmailRestriction,
  replaceEmailRestriction,
} from "../queries/signIn.js";
import { isSuspended } from "../utils/suspension.js";
import { addDays } from "../utils/time.js";
import { suspendMember } from "./suspensions.js";

/** Keeps `kind` and the suspension end of `user` under a keyed hash of the address. */
export function restrictEmail(
  { clock, hashWithSecret },
  transaction,
  user,
  kind
) {
  return replaceEmailRestriction(transaction, {
    emailHash: hashWithSecret(user.email),
    kind,
    suspendedUntil: user.suspended_until,
    expiresAt: addDays(clock.now(), RETENTION_DAYS.emailRestriction),
  });
}

/** Applies the suspension of a deleted account with the same address. Returns the user. */
export async function inheritSuspension(context, transaction, user) {
  const now = context.clock.now();
  const emailHash = context.hashWithSecret(user.email);
  const restriction = await findEmailRestriction(transaction, emailHash, now);
  if (!isSuspended({ ...restriction, status: restriction?.kind }, now))
    return user;
  await deleteEmailRestriction(transaction, emailHash);
  return suspendMember(context, transaction, {
    memberId: user.id,
    reason: "other",
    suspendedUntil: restriction.suspended_until,
  });
}
