import { FORMER_MEMBER } from "@porchside/common";

import { isSuspended } from "../utils/suspension.js";
import { formatTimestamp } from "../utils/time.js";
import { serializeMessageForModerator } from "./messages.js";

export function serializeQueueItem(row, now) {
  return {
    message: serializeMessageForModerator(row),
    report_count: row.reports.length,
    reports: row.reports.map((report) => ({
      ...report,
      created_at: formatTimestamp(report.created_at),
    })),
    room_title: row.room_title,
    first_reported_at: row.first_reported_at,
    has_self_harm_risk: row.has_self_harm_risk,
    is_support_sent: row.is_support_sent,
    author: {
      joined_month: row.joined_month,
      is_suspended: isSuspended(
        { status: row.author_status, suspended_until: row.suspended_until },
        now
      ),
      removal_count: row.removal_count,
      suspension_count: row.suspension_count,
    },
  };
}

export function serializeAction(row) {
  return {
    id: row.id,
    kind: row.kind,
    reason: row.reason,
    suspended_until: row.suspended_until,
    moderator: row.moderator_id && (row.moderator ?? FORMER_MEMBER),
    member: row.member ?? FORMER_MEMBER,
    message: row.message && serializeMessageForModerator(row.message),
    room_title: row.room_title,
    created_at: row.created_at,
    undone_at: row.undone_at,
    can_undo: row.can_undo,
  };
}
