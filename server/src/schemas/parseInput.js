import { RequestError } from "../utils/RequestError.js";

const VALIDATION_OPTIONS = {
  stripUnknown: true,
  errors: { wrap: { label: false } },
};

/** Returns `input` as `schema` normalizes it, or throws `invalid_request`. */
export function parseInput(schema, input) {
  const { value, error } = schema.validate(input, VALIDATION_OPTIONS);
  if (!error) return value;
  const [{ message, path }] = error.details;
  throw new RequestError("invalid_request", { message, field: path[0] });
}
