import fc from "fast-check";

const EDGE_VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 53,
  1e308,
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "a\udc00\ud800",
  "\u202e",
  "%",
  "\\",
  "'",
  "{#label}",
  "__proto__",
  "../photo.jpg",
  "9".repeat(30),
  "0000-01-01",
  "00000000-0000-0000-0000-000000000000",
  "{00000000-0000-0000-0000-000000000000}",
  "\ufdfa".repeat(500),
  "a".repeat(5000),
  [],
  ["a", "b"],
  {},
  { toString: 1, toJSON: 1, length: 1e9 },
  JSON.parse('{"__proto__": {"role": "moderator"}}'),
];

/** JSON text nested too deeply for a recursive function, within the body limit. */
export const DEEP_JSON = `${"[".repeat(15_000)}${"]".repeat(15_000)}`;

export const valueArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) }
);

export function assertProperty(arbitrary, predicate, options) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed: 988,
    timeout: 15_000,
    endOnFailure: true,
    ...options,
  });
}

/**
 * Checks `predicate` on copies of `validFields` with one field replaced: each
 * field by NUL, a lone surrogate and an object, then by `randomRunCount` values.
 */
export function assertForMutatedFields(validFields, randomRunCount, predicate) {
  const names = Object.keys(validFields);
  const examples = names.flatMap((name) =>
    ["a\0b", "a\ud800", { toString: 1 }].map((value) => [[name, value]])
  );
  return assertProperty(
    fc.tuple(fc.constantFrom(...names), valueArbitrary),
    ([name, value]) => predicate({ ...validFields, [name]: value }),
    { examples, numRuns: examples.length + names.length * randomRunCount }
  );
}
