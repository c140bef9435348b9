// The one definition of what a member may see. Each builder returns SQL over the
// aliases `m` (messages) and `c` (conversations). Every argument is an SQL
// expression written in this directory, such as "$1", and never request input.

/** Selects the members who block, or are blocked by, `member`. */
export function buildBlockedIdsQuery(member) {
  return `SELECT blocked_id FROM blocks WHERE blocker_id = ${member}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${member}`;
}

/** The member of thread `c` who is not `viewer`; NULL for a room. */
export function buildOtherMemberId(viewer) {
  return `CASE WHEN c.member_a = ${viewer} THEN c.member_b ELSE c.member_a END`;
}

/** True when `c` is a room, or a thread of `viewer` with no block. */
export function buildConversationFilter(viewer) {
  return `(c.room_id IS NOT NULL OR (
    (c.member_a = ${viewer} OR c.member_b = ${viewer})
    AND ${buildOtherMemberId(viewer)} NOT IN (${buildBlockedIdsQuery(viewer)})))`;
}

/** True when `viewer` may see `m`, given that its conversation passes the filter above. */
export function buildMessageFilter(viewer) {
  return `((m.status <> 'hidden' OR m.sender_id = ${viewer})
    AND m.sender_id NOT IN (${buildBlockedIdsQuery(viewer)}))`;
}

/** True when `m` counts as unread for `viewer`, whose read_cursors row is `cursor`. */
export function buildUnreadFilter(viewer) {
  return `(m.conversation_id = cursor.conversation_id
    AND m.sequence_number > cursor.sequence_number
    AND m.status = 'visible'
    AND m.sender_id <> ${viewer}
    AND ${buildMessageFilter(viewer)})`;
}

/** The filters' inverse: the broadcaster's audience for events about `m`. */
export const AUDIENCE = `json_build_object(
  'member_ids', CASE WHEN c.kind = 'dm' THEN ARRAY[c.member_a, c.member_b] END,
  'excluded_ids', ARRAY(${buildBlockedIdsQuery("m.sender_id")}))`;

export const HAS_OPEN_REPORT = `EXISTS (
  SELECT FROM reports WHERE message_id = m.id AND status = 'open')`;

/** True when moderators may read the content of `m` whatever its status. */
export const IS_REVIEWABLE = `(m.body IS NOT NULL AND (
  ${HAS_OPEN_REPORT}
  OR m.removed_at IS NOT NULL
    AND (SELECT status FROM users WHERE id = m.sender_id) <> 'deleted'))`;
