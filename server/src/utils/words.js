/**
 * Returns the words of `text`, lowercase and without accents, joined by single
 * spaces. Filtered terms and the text that they are matched against share this form.
 */
export function normalizeWords(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** Like normalizeWords, and also splits `displayName` at digits and capitals. */
export function normalizeNameWords(displayName) {
  const splitName = displayName.replace(
    /\d+|[A-Z][a-z]+|[A-Z]+(?![a-z])/g,
    " $& "
  );
  return `${normalizeWords(displayName)} / ${normalizeWords(splitName)}`;
}
