import { queryRow, queryRows } from "../gateways/database.js";

export function selectPreferences(database, userId) {
  return queryRows(
    database,
    "SELECT target, enabled FROM notification_preferences WHERE user_id = $1",
    [userId]
  );
}

export function upsertPreference(database, { userId, target, enabled }) {
  return queryRow(
    database,
    `INSERT INTO notification_preferences (user_id, target, enabled) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, target) DO UPDATE SET enabled = $3`,
    [userId, target, enabled]
  );
}

/** Makes `token` the session's only push token, taking it from any other account. */
export function replacePushToken(
  database,
  { sessionId, token, platform, now }
) {
  return queryRow(
    database,
    `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO push_tokens (token, user_id, session_id, platform, updated_at)
     SELECT $2, user_id, id, $3, $4 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE
     SET user_id = excluded.user_id, session_id = $1, platform = $3, updated_at = $4`,
    [sessionId, token, platform, now]
  );
}

export function deletePushToken(database, sessionId) {
  return queryRow(database, "DELETE FROM push_tokens WHERE session_id = $1", [
    sessionId,
  ]);
}
