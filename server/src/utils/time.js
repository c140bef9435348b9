import { DAY_MS } from "@porchside/common";

export function addMilliseconds(date, milliseconds) {
  return new Date(date.getTime() + milliseconds);
}

export function addDays(date, dayCount) {
  return addMilliseconds(date, dayCount * DAY_MS);
}

/** Returns the calendar date of `date` in `timeZone` as "YYYY-MM-DD". */
export function formatCalendarDate(date, timeZone) {
  return date.toLocaleDateString("sv-SE", { timeZone });
}

/** Formats a Date or a PostgreSQL JSON timestamp as ISO 8601 UTC; keeps null. */
export function formatTimestamp(timestamp) {
  return timestamp && new Date(timestamp).toISOString();
}
