import { queryRow, queryRows } from "../gateways/database.js";
import { buildMemberJson } from "./columns.js";

// The suspensions of `member` in force at the time $2, the longest first.
function buildActiveSuspensionsQuery(member) {
  return `SELECT id, reason, suspended_until FROM moderation_actions
    WHERE member_id = ${member} AND kind = 'suspend' AND undone_at IS NULL
      AND coalesce(suspended_until > $2, true)
    ORDER BY suspended_until DESC NULLS FIRST`;
}

export function selectActiveSuspensions(database, memberId, now) {
  return queryRows(database, buildActiveSuspensionsQuery("$1"), [
    memberId,
    now,
  ]);
}

/** Stores `suspension` on the user, or makes the user active when it is undefined. */
export function updateUserSuspension(transaction, userId, suspension) {
  return queryRow(
    transaction,
    "UPDATE users SET status = $2, suspended_until = $3 WHERE id = $1 RETURNING *",
    [userId, suspension ? "suspended" : "active", suspension?.suspended_until]
  );
}

export function selectSuspendedMembers(database, moderatorId, now) {
  return queryRows(
    database,
    `SELECT ${buildMemberJson("u.id")} AS member, longest.suspended_until, longest.reason
     FROM users u, LATERAL (${buildActiveSuspensionsQuery("u.id")} LIMIT 1) longest
     WHERE u.status = 'suspended' AND u.id <> $1 ORDER BY longest.id DESC`,
    [moderatorId, now]
  );
}
