import { queryRow, queryRows } from "../gateways/database.js";
import { ROOM_TITLE } from "./columns.js";

// A suspension notice shows the end of the longest suspension in force.
const NOTICE_QUERY = `
  SELECT n.id, n.body, a.kind, a.reason, a.created_at,
    CASE WHEN a.kind = 'suspend' AND u.status = 'suspended'
      THEN u.suspended_until ELSE a.suspended_until END AS suspended_until,
    m.created_at AS message_created_at, ${ROOM_TITLE} AS room_title
  FROM notices n
  JOIN users u ON u.id = n.user_id
  JOIN moderation_actions a ON a.id = n.action_id
  LEFT JOIN messages m ON m.id = a.message_id`;

export function selectNotices(database, userId) {
  return queryRows(
    database,
    `${NOTICE_QUERY} WHERE n.user_id = $1 ORDER BY a.id`,
    [userId]
  );
}

/** Inserts and returns the notice that tells the member about `action`. */
export async function insertNotice(transaction, action, body) {
  const { id } = await queryRow(
    transaction,
    "INSERT INTO notices (user_id, action_id, body) VALUES ($1, $2, $3) RETURNING id",
    [action.member_id, action.id, body]
  );
  return queryRow(transaction, `${NOTICE_QUERY} WHERE n.id = $1`, [id]);
}

export function deleteNotice(database, userId, noticeId) {
  return queryRow(
    database,
    "DELETE FROM notices WHERE user_id = $1 AND id = $2",
    [userId, noticeId]
  );
}
