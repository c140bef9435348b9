// Shorter keywords have too many real words one letter away.
const MIN_FUZZY_LENGTH = 5;

function listDeletions(word) {
  // The first letter is kept: typos rarely change it, and rhymes do.
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index + 1) + word.slice(index + 2)
  );
}

function sortLetters(word) {
  return word[0] + Array.from(word).sort().join("");
}

function listTypoKeys(word, allowsDeletions) {
  return [
    sortLetters(word),
    word,
    ...(allowsDeletions ? listDeletions(word) : []),
  ];
}

/**
 * Returns `correctWord(word)`, which maps a masked ("k*ll"), transposed or
 * one-letter-off spelling to its entry in `keywords`, and leaves `knownWords` alone.
 */
export function createSpellingCorrector(keywords, knownWords) {
  const keywordsByKey = new Map(
    keywords.flatMap((keyword) =>
      listTypoKeys(keyword, keyword.length >= MIN_FUZZY_LENGTH).map((key) => [
        key,
        keyword,
      ])
    )
  );
  const maxLength = Math.max(...keywords.map(({ length }) => length)) + 1;

  return function correctWord(word) {
    if (knownWords.has(word) || word.length > maxLength) return word;
    if (/^[a-z].*[^a-z]/.test(word)) {
      const maskPattern = new RegExp(`^${word.replace(/[^a-z]/g, ".")}$`);
      return keywords.find((keyword) => maskPattern.test(keyword)) ?? word;
    }
    const keys = listTypoKeys(word, word.length >= MIN_FUZZY_LENGTH);
    return (
      keywordsByKey.get(keys.find((key) => keywordsByKey.has(key))) ?? word
    );
  };
}
