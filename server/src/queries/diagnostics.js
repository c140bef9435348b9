import { queryRow } from "../gateways/database.js";

export function summarizeOpenReports(database) {
  return queryRow(
    database,
    `SELECT count(*) AS open_report_count, min(created_at) AS oldest_reported_at,
       count(*) FILTER (WHERE reason = 'self_harm_risk') AS urgent_report_count
     FROM reports WHERE status = 'open'`
  );
}

/**
 * An erasure is overdue when no report has held it since `erasureCutoff`, or
 * when it was requested before `holdCutoff`.
 */
export function countPendingErasures(database, { erasureCutoff, holdCutoff }) {
  return queryRow(
    database,
    `SELECT count(*) AS pending_erasure_count,
       count(*) FILTER (WHERE is_held) AS held_erasure_count,
       count(*) FILTER (
         WHERE NOT is_held AND greatest(requested_at, released_at) < $1 OR requested_at < $2
       ) AS overdue_erasure_count
     FROM deletion_requests request, LATERAL (
       SELECT coalesce(bool_or(r.status = 'open'), false) AS is_held,
         max(r.reviewed_at) AS released_at
       FROM messages m JOIN reports r ON r.message_id = m.id
       WHERE m.sender_id = request.user_id
     ) hold
     WHERE completed_at IS NULL`,
    [erasureCutoff, holdCutoff]
  );
}
