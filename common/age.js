import { MAX_AGE } from "./limits.js";

// Every date here is a "YYYY-MM-DD" string, so string order is calendar order.

/** Returns true when `date` exists in the Gregorian calendar. */
export function isCalendarDate(date) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date)) return false;
  const timestamp = Date.parse(`${date}T00:00:00Z`);
  return (
    !Number.isNaN(timestamp) &&
    new Date(timestamp).toISOString().startsWith(date)
  );
}

/** Returns the age in whole years. A February 29 birth ages on March 1. */
export function calculateAge(birthDate, currentDate) {
  const yearCount =
    Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return currentDate.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns "invalid_date", "future_date", "too_old", or null when plausible. */
export function findBirthDateError(birthDate, currentDate) {
  if (!isCalendarDate(birthDate)) return "invalid_date";
  if (birthDate > currentDate) return "future_date";
  if (calculateAge(birthDate, currentDate) > MAX_AGE) return "too_old";
  return null;
}
