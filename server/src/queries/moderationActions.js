import { queryRow, queryRows } from "../gateways/database.js";
import { buildMemberJson, ROOM_TITLE } from "./columns.js";
import { REVIEW_COLUMNS } from "./moderationQueue.js";

// The actions that moderator $1 may see, as of the time $2.
const ACTION_QUERY = `
  SELECT a.*, ${ROOM_TITLE} AS room_title,
    ${buildMemberJson("a.moderator_id")} AS moderator,
    ${buildMemberJson("a.member_id")} AS member,
    CASE WHEN a.kind = 'remove' AND a.undone_at IS NULL THEN (
      SELECT to_json(removed) FROM (SELECT ${REVIEW_COLUMNS}) removed
    ) END AS message,
    a.undone_at IS NULL AND u.status <> 'deleted' AND (
      a.kind = 'remove' AND m.status = 'removed' AND m.body IS NOT NULL
      OR a.kind = 'suspend' AND coalesce(a.suspended_until > $2, true)
    ) AS can_undo
  FROM moderation_actions a
  JOIN users u ON u.id = a.member_id
  LEFT JOIN messages m ON m.id = a.message_id
  WHERE a.member_id <> $1`;

export function selectActions(database, { moderatorId, now, before, limit }) {
  return queryRows(
    database,
    `${ACTION_QUERY} AND a.id < $3 ORDER BY a.id DESC LIMIT $4`,
    [moderatorId, now, before, limit]
  );
}

export function findAction(database, { moderatorId, now, actionId }) {
  return queryRow(database, `${ACTION_QUERY} AND a.id = $3`, [
    moderatorId,
    now,
    actionId,
  ]);
}

export function insertAction(
  transaction,
  { kind, moderatorId, memberId, messageId, reason, suspendedUntil, now }
) {
  return queryRow(
    transaction,
    `INSERT INTO moderation_actions
       (kind, moderator_id, member_id, message_id, reason, suspended_until, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
    [kind, moderatorId, memberId, messageId, reason, suspendedUntil, now]
  );
}

export function markActionsUndone(transaction, actionIds, now) {
  return queryRow(
    transaction,
    "UPDATE moderation_actions SET undone_at = $2 WHERE id = ANY($1)",
    [actionIds, now]
  );
}
