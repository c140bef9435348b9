import path from "node:path";

import {
  isCalendarDate,
  isValidEmail,
  normalizeEmail,
  REPORT_REASONS,
} from "@porchside/common";
import { Argument, InvalidArgumentError, Option } from "commander";

import { uuidSchema } from "../schemas/fields.js";

function parseEmail(input) {
  const email = normalizeEmail(input);
  if (!isValidEmail(email))
    throw new InvalidArgumentError("Expected one e-mail address.");
  return email;
}

function parseMessageId(input) {
  const { value, error } = uuidSchema.validate(input.trim());
  if (error) throw new InvalidArgumentError("Expected a UUID.");
  return value;
}

/** Returns the start of the UTC day `input`. */
export function parseDate(input) {
  if (!isCalendarDate(input))
    throw new InvalidArgumentError("Expected a date in the form YYYY-MM-DD.");
  return new Date(input);
}

export function parsePageNumber(input) {
  if (!/^[1-9]\d{0,5}$/.test(input))
    throw new InvalidArgumentError("Expected an integer from 1 to 999999.");
  return Number(input);
}

/** Normalizes an e-mail address or a display name. */
export function parseAccountKey(input) {
  return normalizeEmail(input).replace(/^@/, "");
}

/** npm runs scripts in the project root; INIT_CWD is the caller's directory. */
export function parseOutputPath(input) {
  return path.resolve(process.env.INIT_CWD ?? "", input);
}

export const emailArgument = new Argument(
  "<email>",
  "e-mail address"
).argParser(parseEmail);

export const messageIdArgument = new Argument(
  "<message-id>",
  "id from list-messages"
).argParser(parseMessageId);

export const reasonOption = new Option(
  "--reason <reason>",
  "reason in the member's notice and the audit log"
)
  .choices(REPORT_REASONS)
  .makeOptionMandatory();
