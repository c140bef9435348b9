import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
} from "./limits.js";

// One unquoted ASCII address: no display name, comment, list or line break.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;

// Both patterns include digit lookalikes. The first ignores underscores.
const RESERVED_SPELLING =
  /m[o0]d[e3]r[a4][t7][o0]r|^[a4]dm[il1]n|p[o0]rch[s5][il1]d[e3]|f[o0]rm[e3]rm[e3]mb[e3]r|(^|[^1])988/i;
const RESERVED_WORD =
  /[a4]dm[il1]n(?!ton|d|ute)|(^|[_\d])(mods?|staff|official)($|[_\d])|^(support|system)[_\d]*$/i;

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
  const isReserved =
    RESERVED_SPELLING.test(displayName.replace(/_/g, "")) ||
    RESERVED_WORD.test(displayName) ||
    RESERVED_WORD.test(displayName.replace(/([a-z])([A-Z])/g, "$1_$2"));
  return isReserved ? "reserved" : null;
}
