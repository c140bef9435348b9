// NUL, and the bidirectional embedding, override and isolate controls.
const STRIPPED_CHARACTERS = /[\0\u202a-\u202e\u2066-\u2069]/g;

// With the u flag, this range matches only unpaired surrogates.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

// Excludes separators, controls, format characters, combining marks, the Hangul
// fillers, the unassigned U+2065 and the blank Braille pattern.
const VISIBLE_CHARACTER =
  /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2065\u2800\u3164\uffa0]/u;

/** Returns the length of `text` in Unicode code points. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns true when `text` has no visible character. */
export function isBlankText(text) {
  return !VISIBLE_CHARACTER.test(text);
}

/** Returns `text` in its stored form, or "" when it is blank. */
export function normalizeText(text) {
  if (isBlankText(text)) return "";
  return text
    .replace(LONE_SURROGATES, "\ufffd")
    .replace(STRIPPED_CHARACTERS, "")
    .trim();
}

/** Returns `text` on one line, cut to at most `maxLength` code points. */
export function createExcerpt(text, maxLength) {
  const codePoints = Array.from(text.replace(/\s+/g, " "));
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join("")}…`
    : codePoints.join("");
}
