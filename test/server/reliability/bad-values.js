import fc from "fast-check";

const SEED = 2027;
const SAMPLES_PER_KIND = 2;

function surroundWithText(character) {
  return fc.tuple(fc.string(), fc.string()).map((parts) => parts.join(character));
}

function sampleKinds(arbitraries) {
  return arbitraries.flatMap((arbitrary) =>
    fc.sample(arbitrary, { seed: SEED, numRuns: SAMPLES_PER_KIND }),
  );
}

const hugeNumber = fc.double({ min: 1e19, max: Number.MAX_VALUE, noNaN: true });

/** JSON texts that no body field accepts. */
export const BAD_JSON_VALUES = [
  ...sampleKinds([
    surroundWithText("\0"),
    surroundWithText("\ud83d"),
    hugeNumber,
    hugeNumber.map((value) => -value),
    fc.object({ maxDepth: 2 }),
    fc.array(fc.object({ maxDepth: 0 }), { minLength: 1, maxLength: 3 }),
  ]).map((value) => JSON.stringify(value)),
  "1e999",
  JSON.stringify("x".repeat(5000)),
  "[".repeat(20_000) + "]".repeat(20_000),
];

/** Percent-encoded texts that no query or path parameter accepts. */
export const BAD_PARAMETER_VALUES = [
  ...sampleKinds([surroundWithText("\0")]).map(encodeURIComponent),
  "9".repeat(400),
  "x".repeat(5000),
];

/** Percent-encoded texts that some parameters accept. */
export const UNUSUAL_PARAMETER_VALUES = [
  ...sampleKinds([fc.string({ unit: "grapheme", minLength: 1 })]).map(encodeURIComponent),
  ...["%ED%A0%BD", "%", "%25_%5C'", "-1", "0", "9223372036854775808", "999999999999999999"],
];

export const IMPOSSIBLE_DATES = ["2027-02-30", "2027-13-01", "0000-01-01", "9999-12-31"];
