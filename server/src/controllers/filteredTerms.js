import {
  deleteFilteredTerm,
  insertFilteredTerm,
  selectFilteredTerms,
} from "../queries/filteredTerms.js";
import { normalizeWords } from "../utils/words.js";

// No filtered term may refuse one of these. The list is a guard, not a lexicon.
const DISTRESS_STATEMENTS = [
  "I want to die",
  "I want to kill myself",
  "I think about killing myself and dying",
  "I want to end my life",
  "I want to end it all",
  "I wish I was dead",
  "I feel suicidal",
  "I have thoughts of suicide and death",
  "I might unalive myself, kms",
  "I want to hurt myself",
  "I cut myself and can’t stop cutting",
  "I had a self harm relapse",
  "I took an overdose of pills",
  "I feel depressed, hopeless, worthless and alone",
  "I have depression, anxiety, panic and trauma",
  "I was abused and raped",
  "I survived abuse, rape and sexual assault",
  "I am in crisis, please help me call 988 or 911",
];

export async function listFilteredTerms({ pool }) {
  return (await selectFilteredTerms(pool)).map(({ term }) => term);
}

/** Adds `text` to the posting filter and returns its stored form. Safe to repeat. */
export async function addFilteredTerm({ pool }, text) {
  const term = normalizeWords(text);
  if (term.length < 2) {
    throw new Error(
      `term must have at least 2 letters or digits, received "${text}"`
    );
  }
  const statement = DISTRESS_STATEMENTS.find((candidate) =>
    ` ${normalizeWords(candidate)} `.includes(` ${term} `)
  );
  if (statement) {
    throw new Error(
      `term "${term}" would refuse a message of distress such as "${statement}"`
    );
  }
  await insertFilteredTerm(pool, term);
  return term;
}

/** Removes `text` from the posting filter and returns its stored form. */
export async function removeFilteredTerm({ pool }, text) {
  const term = normalizeWords(text);
  if (!(await deleteFilteredTerm(pool, term)))
    throw new Error(`"${text}" is not a filtered term`);
  return term;
}
