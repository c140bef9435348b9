import { writeFile } from "node:fs/promises";

// Members' text must not reach the terminal as an escape sequence.
function formatCell(value) {
  return String(value ?? "-").replace(/\p{Cc}/gu, " ");
}

/** Aligns `rows`, each an array of cell values, in columns. */
export function formatRows(rows) {
  const cellRows = rows.map((row) => row.map(formatCell));
  const widths = cellRows[0].map((_, index) =>
    Math.max(...cellRows.map((cells) => cells[index].length))
  );
  return cellRows
    .map((cells) => cells.map((cell, index) => cell.padEnd(widths[index])))
    .map((cells) => cells.join("  ").trimEnd())
    .join("\n");
}

/** Formats `records` under their keys, or returns `emptyText` when there are none. */
export function formatTable(records, emptyText) {
  if (records.length === 0) return emptyText;
  return formatRows([Object.keys(records[0]), ...records.map(Object.values)]);
}

export function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Describes the state of a serialized user. */
export function formatAccountStatus({ agreed_at, status, suspended_until }) {
  if (agreed_at === null) return "sign-up unfinished";
  if (status !== "suspended") return status;
  return suspended_until
    ? `suspended until ${suspended_until}`
    : "suspended permanently";
}

/** Creates a file that only its owner can read. Rejects when it exists. */
export function writePrivateFile(filePath, data) {
  return writeFile(filePath, data, { flag: "wx", mode: 0o600 });
}
