import { queryRow } from "../gateways/database.js";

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
