import assert from "node:assert/strict";

import { ERROR_STATUSES } from "@porchside/common";

/** Returns the error code of a response or acknowledgement, or "ok". */
export function getOutcome(result) {
  return (result.body ?? result).error?.code ?? "ok";
}

/** Returns how many of `results` have each outcome. */
export function countOutcomes(results) {
  const counts = {};
  for (const outcome of results.map(getOutcome))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function getIds(records) {
  return records.map(({ id }) => id);
}

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map((name) => [name, actual?.[name]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}

/** Asserts that a response or acknowledgement is the error `code` with `expectedFields`. */
export function assertError(result, code, expectedFields) {
  const { error } = result.body ?? result;
  assertFields(error, { code, ...expectedFields });
  assert.match(error.message, /\S/);
  if ("status" in result) assert.equal(result.status, ERROR_STATUSES[code]);
}

/** Asserts that the JSON of `value` holds none of `texts`, in any letter case. */
export function assertOmits(value, texts) {
  const json = JSON.stringify(value).toLowerCase();
  assert.deepEqual(
    texts.filter((text) => json.includes(text.toLowerCase())),
    []
  );
}

/** Resolves to `{socket}`, or to `{error}` when the server refuses the connection. */
export function attemptConnection(client) {
  return client.connectSocket().then(
    (socket) => ({ socket }),
    (error) => ({ error: error.data ?? { code: error.message } })
  );
}
