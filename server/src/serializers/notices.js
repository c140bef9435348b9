import { formatTimestamp } from "../utils/time.js";

const NOTICE_KINDS_BY_ACTION = {
  remove: "removal",
  suspend: "suspension",
  support: "support",
  restore: "restoration",
  reinstate: "reinstatement",
};

export function serializeNotice(row, supportEmail) {
  return {
    id: row.id,
    kind: NOTICE_KINDS_BY_ACTION[row.kind],
    reason: row.reason,
    body: row.body,
    suspended_until: formatTimestamp(row.suspended_until),
    room_title: row.room_title,
    message_created_at: formatTimestamp(row.message_created_at),
    created_at: formatTimestamp(row.created_at),
    support_email: supportEmail,
  };
}
