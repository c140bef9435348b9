import { ERROR_STATUSES, SECOND_MS } from "@porchside/common";

import { serializeError } from "../serializers/errors.js";
import { RequestError } from "../utils/RequestError.js";

export function rejectUnknownRoute() {
  throw new RequestError("not_found");
}

// The router and sendFile report client errors with an HTTP `status`.
function convertExpressError(error) {
  if (error.status === 404) return new RequestError("not_found");
  if (error.status < 500) {
    return new RequestError("invalid_request", {
      message: "request URL or headers are malformed",
    });
  }
  return error;
}

export function sendErrorResponse(cause, request, response, next) {
  if (response.headersSent) return next(cause);
  const error = serializeError(
    convertExpressError(cause),
    request.app.locals.context.logger
  );
  if (error.retry_after_ms)
    response.set("Retry-After", Math.ceil(error.retry_after_ms / SECOND_MS));
  response.status(ERROR_STATUSES[error.code]).type("json").json({ error });
}
