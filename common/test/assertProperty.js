import fc from "fast-check";

/** Checks `fc.property(...args)` with a fixed seed, so that every run is the same. */
export function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: 988, numRuns: 500 });
}
