import assert from "node:assert/strict";
import { test } from "node:test";
import { filterFormSchema } from "@aflos/rules/schemas/search";
import { DEFAULT_FILTERS } from "@aflos/rules/search-filters";

function parseField(name, input) {
  const { data, error } = filterFormSchema.safeParse({ ...DEFAULT_FILTERS, [name]: input });
  return error ? error.issues[0].message : data[name];
}

for (const [name, input, expected] of [
  ["minRate", "107,46", 107.46],
  ["minRate", "€ 150,-", 150],
  ["minRate", " ", 0],
  ["minRate", "1.250", "validation.eurosFormat"],
  ["minRate", "300,01", "validation.eurosRange"],
  ["maxDistanceKm", " 37 KM", 37],
  ["maxDistanceKm", "", 200],
  ["maxDistanceKm", "4", "validation.integerRange"],
  ["maxDistanceKm", "12,5", "validation.integerRange"],
  ["maxDistanceKm", "1e2", "validation.integerRange"],
]) {
  test(`${name} typed as "${input}" gives ${expected}`, () => {
    assert.equal(parseField(name, input), expected);
  });
}
