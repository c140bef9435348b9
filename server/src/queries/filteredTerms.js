import { queryRow, queryRows } from "../gateways/database.js";

/** True when the SQL expression `words` (see normalizeWords) holds a filtered term. */
export function buildFilteredTermMatch(words) {
  return `EXISTS (SELECT FROM filtered_terms
    WHERE strpos(' ' || ${words} || ' ', ' ' || term || ' ') > 0)`;
}

export async function hasFilteredTerm(database, words) {
  const row = await queryRow(
    database,
    `SELECT ${buildFilteredTermMatch("$1")} AS has_term`,
    [words]
  );
  return row.has_term;
}

export function selectFilteredTerms(database) {
  return queryRows(database, "SELECT term FROM filtered_terms ORDER BY term");
}

export function insertFilteredTerm(database, term) {
  return queryRow(
    database,
    "INSERT INTO filtered_terms (term) VALUES ($1) ON CONFLICT DO NOTHING",
    [term]
  );
}

/** Returns a row when the term existed. */
export function deleteFilteredTerm(database, term) {
  return queryRow(
    database,
    "DELETE FROM filtered_terms WHERE term = $1 RETURNING term",
    [term]
  );
}
