import { queryRow, queryRows } from "../gateways/database.js";

export function insertSession(database, { userId, tokenHash, now }) {
  return queryRow(
    database,
    "INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)",
    [userId, tokenHash, now]
  );
}

/** Returns the session's user with `session_id`. */
export function findSessionUser(database, tokenHash) {
  return queryRow(
    database,
    `SELECT u.*, s.id AS session_id
     FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.token_hash = $1`,
    [tokenHash]
  );
}

/** Returns those of `sessionIds` that no longer exist, as `{id}` rows. */
export function selectRevokedSessions(database, sessionIds) {
  return queryRows(
    database,
    `SELECT id FROM unnest($1::uuid[]) AS candidate (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate.id)`,
    [sessionIds]
  );
}

export function deleteSession(database, sessionId) {
  return queryRow(database, "DELETE FROM sessions WHERE id = $1", [sessionId]);
}

export function deleteUserSessions(database, userId) {
  return queryRow(database, "DELETE FROM sessions WHERE user_id = $1", [
    userId,
  ]);
}
