import crisisPhrases from "./crisisPhrases.json";
import { createSpellingCorrector } from "./spelling.js";

const { keywords, spellings, wordGroups, exclusions, phrases } = crisisPhrases;

/** Compiles whole-word `patterns`, in which `{name}` stands for a word group. */
function compilePatterns(patterns, flags) {
  const source = patterns
    .join("|")
    .replace(/\{([a-z]+)\}/g, (match, name) => wordGroups[name].join("|"));
  return new RegExp(`\\b(${source})\\b`, flags);
}

const SPELLING_RULES = Object.entries(spellings).map(([word, variants]) => [
  compilePatterns(variants, "g"),
  word,
]);
const EXCLUSION_PATTERN = compilePatterns(exclusions, "g");
const PHRASE_PATTERN = compilePatterns(phrases);
const correctWord = createSpellingCorrector(
  keywords,
  new Set(JSON.stringify(crisisPhrases).match(/[a-z]+/g))
);

function normalizeClause(clause) {
  const words = clause
    .toLowerCase()
    .replace(/['’‘`]/g, "")
    .replace(/[^a-z\d*!@]+/g, " ")
    .replace(/([a-z])\1{2,}/g, "$1")
    .trim()
    .split(" ")
    .map(correctWord)
    .join(" ");
  return SPELLING_RULES.reduce(
    (text, [pattern, word]) => text.replace(pattern, word),
    words
  );
}

/** Returns true when `text` holds a crisis phrase. This is not a risk assessment. */
export function hasCrisisPhrase(text) {
  return text
    .split(/[.,;!?]+(?:\s|$)|\n/)
    .some((clause) =>
      PHRASE_PATTERN.test(
        normalizeClause(clause).replace(EXCLUSION_PATTERN, "_")
      )
    );
}
