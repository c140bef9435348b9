import { ERROR_STATUSES } from "@porchside/common";

import { isTransientDatabaseError } from "../gateways/database.js";
import { RequestError } from "../utils/RequestError.js";

/** Builds the `error` object of a response or acknowledgement, and logs server faults. */
export function serializeError(error, logger) {
  const { code, message, details } =
    error instanceof RequestError
      ? error
      : new RequestError(
          isTransientDatabaseError(error)
            ? "service_unavailable"
            : "internal_error"
        );
  if (ERROR_STATUSES[code] >= 500) logger.error(error, "request failed");
  return { code, message, ...details };
}
