import { createHash, createHmac } from "node:crypto";

/** Returns a keyed hash function for values that are short enough to enumerate. */
export function createKeyedHasher(secret) {
  return (value) =>
    createHmac("sha256", secret).update(value).digest("base64url");
}

/** Hashes a random token without a key, so sessions survive a change of APP_SECRET. */
export function hashToken(token) {
  return createHash("sha256").update(token).digest("base64url");
}
