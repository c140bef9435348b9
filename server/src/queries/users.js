import { queryRow, queryRows } from "../gateways/database.js";

/** Returns the locked user with `email`, created first when there is none. */
export function upsertUser(database, email, now) {
  return queryRow(
    database,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) WHERE email IS NOT NULL DO UPDATE SET email = $1
     RETURNING *`,
    [email, now]
  );
}

/** Returns the user, or undefined (aborting the transaction) when the name is taken. */
export function updateAgreement(
  transaction,
  { userId, displayName, birthDate, now }
) {
  return queryRow(
    transaction,
    `UPDATE users
     SET display_name = $2, birth_date = $3, us_confirmed = true, agreed_at = $4
     WHERE id = $1 RETURNING *`,
    [userId, displayName, birthDate, now]
  ).catch((error) => {
    if (error.constraint !== "users_display_name_key") throw error;
  });
}

export function updateUserSettings(database, userId, settings) {
  return queryRow(
    database,
    `UPDATE users
     SET allows_direct_messages = coalesce($2, allows_direct_messages),
       shows_notification_previews = coalesce($3, shows_notification_previews)
     WHERE id = $1 RETURNING *`,
    [
      userId,
      settings.allows_direct_messages,
      settings.shows_notification_previews,
    ]
  );
}

/** Deletes a user who has not accepted the agreement, and their sessions. */
export function deletePendingUser(database, userId) {
  return queryRow(
    database,
    "DELETE FROM users WHERE id = $1 AND agreed_at IS NULL",
    [userId]
  );
}

export function selectModerators(database) {
  return queryRows(
    database,
    "SELECT * FROM users WHERE role = 'moderator' ORDER BY display_name"
  );
}
