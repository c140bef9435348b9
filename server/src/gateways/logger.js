import pino from "pino";

// An allowlist: other properties of pg and SMTP errors quote rows and addresses.
function serializeError({ name, code, stack, cause }) {
  return { name, code, stack, cause: cause && serializeError(cause) };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
