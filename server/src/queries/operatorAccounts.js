import { queryRow } from "../gateways/database.js";

/** `accountKey` is a lowercase e-mail address or display name. */
export function findUserByKey(database, accountKey) {
  return queryRow(
    database,
    "SELECT * FROM users WHERE email = $1 OR lower(display_name) = $1",
    [accountKey]
  );
}

export function updateUserRole(transaction, userId, role) {
  return queryRow(
    transaction,
    "UPDATE users SET role = $2 WHERE id = $1 RETURNING *",
    [userId, role]
  );
}
