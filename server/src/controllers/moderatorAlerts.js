import { EVENTS } from "@porchside/common";

import { selectModerators } from "../queries/users.js";
import { isSuspended } from "../utils/suspension.js";

async function listActiveModerators(database, now) {
  const moderators = await selectModerators(database);
  return moderators.filter((moderator) => !isSuspended(moderator, now));
}

/**
 * Emits `moderation:changed` after the commit to every moderator except
 * `memberId`, whom the change concerns. Returns the ids of those moderators.
 */
export async function notifyModerators(
  { broadcaster, clock },
  transaction,
  memberId
) {
  const moderators = await listActiveModerators(transaction, clock.now());
  const moderatorIds = moderators
    .map(({ id }) => id)
    .filter((id) => id !== memberId);
  transaction.afterCommit(() =>
    broadcaster.emitToMembers(moderatorIds, EVENTS.moderationChanged, {})
  );
  return moderatorIds;
}

/** E-mails `moderatorId` about a self-harm report, with no content or name. */
export async function sendUrgentReportMail(
  { pool, clock, mailer },
  moderatorId
) {
  const moderators = await listActiveModerators(pool, clock.now());
  const moderator = moderators.find(({ id }) => id === moderatorId);
  if (!moderator) return;
  await mailer.sendMail({
    to: moderator.email,
    subject: "An urgent Porchside report needs review",
    text: "An urgent report is at the top of the queue.\n\nPlease open Reports in Porchside as soon as you can.\n",
  });
}
