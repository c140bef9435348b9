import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from "./limits.js";

// One unquoted ASCII address: no display name, comment, list or line break.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

// Matched against the lowercase name without underscores; includes digit lookalikes.
const RESERVED_SUBSTRING =
  /m[o0]d[e3]r[a4][t7][o0]r|(^|[^b])[a4]dm[il1]n|p[o0]rch[s5][il1]d[e3]|f[o0]rm[e3]rm[e3]mb[e3]r|988/;
const RESERVED_WORD =
  /(^|[_\d])(mods?|staff|official)($|[_\d])|^(support|system)[_\d]*$/;

/** Returns the canonical form of a typed or pasted e-mail address. */
export function normalizeEmail(email) {
  return email
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toLowerCase();
}

/** Returns true when the normalized `email` is a single deliverable address. */
export function isValidEmail(email) {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Returns the digits of a typed or pasted sign-in code. */
export function normalizeSignInCode(code) {
  return code.normalize("NFKC").replace(/\D/g, "");
}

/** Returns "invalid_characters", "too_short", "too_long", "reserved" or null. */
export function findDisplayNameError(displayName) {
  if (/\W/.test(displayName)) return "invalid_characters";
  if (displayName.length < MIN_DISPLAY_NAME_LENGTH) return "too_short";
  if (displayName.length > MAX_DISPLAY_NAME_LENGTH) return "too_long";
  const lowercaseName = displayName.toLowerCase();
  const isReserved =
    RESERVED_SUBSTRING.test(lowercaseName.replace(/_/g, "")) ||
    RESERVED_WORD.test(lowercaseName);
  return isReserved ? "reserved" : null;
}
