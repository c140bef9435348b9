import { queryRow, queryRows } from "../gateways/database.js";
import { HAS_OPEN_REPORT } from "./visibility.js";

/**
 * Discards the photos of the locked `messageIds`, erases the notes of their
 * reports, and erases the text of those that are removed or deleted.
 */
export function eraseMessageContent(transaction, messageIds) {
  return queryRow(
    transaction,
    `WITH discarded_photos AS (
       UPDATE photos SET uploader_id = NULL
       WHERE path IN (SELECT photo_path FROM messages WHERE id = ANY($1))
     ), erased_notes AS (
       UPDATE reports SET note = NULL WHERE message_id = ANY($1) AND note IS NOT NULL
     )
     UPDATE messages SET photo_path = NULL, body = CASE WHEN status = 'visible' THEN body END
     WHERE id = ANY($1)
       AND (photo_path IS NOT NULL OR status <> 'visible' AND body IS NOT NULL)`,
    [messageIds]
  );
}

/** Locks the removed and deleted messages whose content no longer has to be kept. */
export function lockExpiredMessages(transaction, removedBefore) {
  return queryRows(
    transaction,
    `SELECT m.id FROM messages m
     WHERE m.status IN ('removed', 'deleted') AND m.body IS NOT NULL
       AND coalesce(m.removed_at <= $1, true) AND NOT ${HAS_OPEN_REPORT}
     ORDER BY m.id FOR NO KEY UPDATE`,
    [removedBefore]
  );
}

/** Erases a deleted member's report note once the report is closed or old. */
export function eraseOrphanedReportNotes(database, reportedBefore) {
  return queryRow(
    database,
    `UPDATE reports SET note = NULL
     WHERE reporter_id IS NULL AND note IS NOT NULL AND (status <> 'open' OR created_at <= $1)`,
    [reportedBefore]
  );
}

export function deleteAbandonedSignUps(database, createdBefore) {
  return queryRow(
    database,
    "DELETE FROM users WHERE agreed_at IS NULL AND created_at <= $1",
    [createdBefore]
  );
}

/** Deletes the keyed hashes of addresses whose purpose has ended by `now`. */
export function deleteExpiredHashes(database, now) {
  // An expired code stays for an hour, so that it is reported as expired.
  return queryRow(
    database,
    `WITH deleted_restrictions AS (DELETE FROM email_restrictions WHERE expires_at <= $1),
       deleted_codes AS (DELETE FROM sign_in_codes WHERE expires_at <= $1 - interval '1 hour')
     DELETE FROM rate_limits WHERE expire <= $2`,
    [now, now.getTime()]
  );
}
