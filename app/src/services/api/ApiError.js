const TRANSIENT_CODES = [
  "timeout",
  "unreachable",
  "internal_error",
  "service_unavailable",
];

/**
 * A failed request or acknowledgement. `code` is one of the server's codes, or
 * `timeout`, `unreachable` or `session_ended` (succeeded after sign-out).
 */
export class ApiError extends Error {
  constructor({ message, ...fields }) {
    super(message);
    this.name = "ApiError";
    Object.assign(this, fields);
  }
}

/** Returns true when repeating the request that caused `error` may succeed. */
export function isTransientError(error) {
  return TRANSIENT_CODES.includes(error.code);
}

/** Rejection handler that resolves `not_found` with null and rethrows any other `error`. */
export function convertNotFoundToNull(error) {
  if (error.code === "not_found") return null;
  throw error;
}
