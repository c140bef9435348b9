import { queryRow } from "../gateways/database.js";

export function replaceSignInCode(
  database,
  { emailHash, codeHash, expiresAt }
) {
  return queryRow(
    database,
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash)
     DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt]
  );
}

export function countSignInAttempt(database, emailHash) {
  return queryRow(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 RETURNING attempt_count, expires_at`,
    [emailHash]
  );
}

/** Deletes the code if it matches, and returns whether it did. */
export async function consumeSignInCode(database, { emailHash, codeHash }) {
  const row = await queryRow(
    database,
    "DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING true",
    [emailHash, codeHash]
  );
  return row !== undefined;
}

export function findEmailRestriction(database, emailHash, now) {
  return queryRow(
    database,
    "SELECT * FROM email_restrictions WHERE email_hash = $1 AND expires_at > $2",
    [emailHash, now]
  );
}

export function replaceEmailRestriction(
  database,
  { emailHash, kind, suspendedUntil, expiresAt }
) {
  return queryRow(
    database,
    `INSERT INTO email_restrictions (email_hash, kind, suspended_until, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash)
     DO UPDATE SET kind = $2, suspended_until = $3, expires_at = $4`,
    [emailHash, kind, suspendedUntil, expiresAt]
  );
}

export function deleteEmailRestriction(database, emailHash) {
  return queryRow(
    database,
    "DELETE FROM email_restrictions WHERE email_hash = $1",
    [emailHash]
  );
}
