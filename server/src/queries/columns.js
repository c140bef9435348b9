// Column lists that the serializers read. Arguments are SQL expressions.

/** The public fields of the user `member` as JSON; NULL for a deleted account. */
export function buildMemberJson(member) {
  return `(SELECT json_build_object('id', id, 'display_name', display_name, 'role', role)
    FROM users WHERE id = ${member} AND status <> 'deleted')`;
}

/** The join month of the users row `u`, which hides the exact join time. */
export const JOINED_MONTH =
  "to_char(u.agreed_at AT TIME ZONE 'UTC', 'YYYY-MM')";

/** The title of the room that holds message `m`; NULL in a thread. */
export const ROOM_TITLE = `(SELECT rooms.title
  FROM conversations JOIN rooms ON rooms.id = conversations.room_id
  WHERE conversations.id = m.conversation_id)`;

/** The columns of message `m`. With `viewer` "NULL", the viewer fields are empty. */
export function buildMessageColumns(viewer) {
  return `m.id, m.conversation_id, m.client_id, m.sequence_number, m.revision,
    m.created_at, m.status, m.body, m.reply_to_message_id, m.is_sensitive,
    m.reaction_counts,
    ${buildMemberJson("m.sender_id")} AS sender,
    CASE WHEN m.photo_path IS NOT NULL THEN (
      SELECT json_build_object('path', path, 'width', width, 'height', height)
      FROM photos WHERE path = m.photo_path
    ) END AS photo,
    CASE WHEN m.reaction_counts <> '{}' THEN ARRAY(
      SELECT emoji FROM reactions
      WHERE message_id = m.id AND user_id = ${viewer} ORDER BY emoji
    ) END AS viewer_reactions,
    EXISTS (
      SELECT FROM reports WHERE message_id = m.id AND reporter_id = ${viewer}
    ) AS viewer_has_reported,
    m.status = 'hidden' AND EXISTS (
      SELECT FROM reports
      WHERE message_id = m.id AND status = 'open' AND reason = 'self_harm_risk'
    ) AS is_support_offered`;
}
