import {
  calculateAge,
  findBirthDateError,
  findDisplayNameError,
  MIN_AGE,
} from "@porchside/common";
import dayjs from "dayjs";

const getCurrentDate = () => dayjs().format("YYYY-MM-DD");

function joinBirthDate({ month, day, year }) {
  if (!month || !day || year.length < 4) return null;
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** Converts form `values` to the fields of POST /me/agreement. */
export function createAgreementFields(values) {
  return {
    ...values,
    birth_date: joinBirthDate(values.birth_date),
    display_name: values.display_name.trim(),
  };
}

/** Returns an error code or null for each of `fields`. */
export function findFieldErrors(fields) {
  return {
    birth_date: fields.birth_date
      ? findBirthDateError(fields.birth_date, getCurrentDate())
      : "incomplete_date",
    us_confirmed: fields.us_confirmed === null ? "missing_answer" : null,
    display_name: findDisplayNameError(fields.display_name),
    accepted_expectations: fields.accepted_expectations
      ? null
      : "missing_expectations",
    accepted_disclaimer: fields.accepted_disclaimer
      ? null
      : "missing_disclaimer",
  };
}

/** Returns "under_18", "outside_us" or null for valid `fields`. */
export function findRefusalCode(fields) {
  if (calculateAge(fields.birth_date, getCurrentDate()) < MIN_AGE) {
    return "under_18";
  }
  return fields.us_confirmed ? null : "outside_us";
}
