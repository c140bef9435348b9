import { readdir } from "node:fs/promises";

/** Resolves to the rows of every table of every schema, as text, by table name. */
export async function dumpTables({ pool }) {
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    // The escape format keeps text inside bytea columns searchable.
    const [, { rows }] = await pool.query(
      `SET LOCAL bytea_output = 'escape'; SELECT t::text AS text FROM ${name} t`
    );
    rowsByTable[name] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}

export async function hasPhotoFiles({ mediaDirectory }, { photo_path }) {
  const fileNames = await readdir(mediaDirectory);
  return fileNames.some((fileName) => fileName.includes(photo_path));
}
