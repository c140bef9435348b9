import { queryRow, queryRows } from "../gateways/database.js";
import { JOINED_MONTH } from "./columns.js";
import { buildBlockedIdsQuery } from "./visibility.js";

const MAX_SEARCH_RESULTS = 20;
// The trigram index cannot serve a shorter substring.
const MIN_SUBSTRING_LENGTH = 3;

// The profile of user `u` as viewer $1 sees it.
const PROFILE_COLUMNS = `u.id, u.display_name, u.role, ${JOINED_MONTH} AS joined_month,
  EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = u.id) AS is_blocked`;

export function findMemberProfile(database, viewerId, memberId) {
  return queryRow(
    database,
    `SELECT ${PROFILE_COLUMNS} FROM users u
     WHERE u.id = $2 AND u.display_name IS NOT NULL`,
    [viewerId, memberId]
  );
}

export function selectMembersByName(database, viewerId, query) {
  const prefix = query.toLowerCase();
  const substringPattern =
    prefix.length >= MIN_SUBSTRING_LENGTH
      ? `%${prefix.replace(/[\\%_]/g, "\\$&")}%`
      : null;
  const candidates = `SELECT id, display_name, role, agreed_at FROM users
    WHERE id <> $1 AND id NOT IN (${buildBlockedIdsQuery("$1")})`;
  // "~" sorts after every character of a display name.
  return queryRows(
    database,
    `SELECT ${PROFILE_COLUMNS} FROM (
       (${candidates} AND lower(display_name) BETWEEN $2 AND $2 || '~'
        ORDER BY lower(display_name) LIMIT ${MAX_SEARCH_RESULTS})
       UNION ALL
       (${candidates} AND lower(display_name) LIKE $3
        AND NOT starts_with(lower(display_name), $2))
       LIMIT ${MAX_SEARCH_RESULTS}
     ) u
     ORDER BY NOT starts_with(lower(u.display_name), $2), lower(u.display_name)`,
    [viewerId, prefix, substringPattern]
  );
}

export function selectBlockedMembers(database, viewerId) {
  return queryRows(
    database,
    `SELECT ${PROFILE_COLUMNS} FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND u.status <> 'deleted'
     ORDER BY lower(u.display_name)`,
    [viewerId]
  );
}

export async function hasBlockBetween(database, firstUserId, secondUserId) {
  const row = await queryRow(
    database,
    `SELECT $2::uuid IN (${buildBlockedIdsQuery("$1")}) AS has_block`,
    [firstUserId, secondUserId]
  );
  return row.has_block;
}

export function insertBlock(database, { blockerId, blockedId, now }) {
  return queryRow(
    database,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now]
  );
}

export function deleteBlock(database, { blockerId, blockedId }) {
  return queryRow(
    database,
    "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
    [blockerId, blockedId]
  );
}
