import { createHash } from "node:crypto";

/** A generator that yields the same sequence for the same `seed`. */
export function createRandom(seed) {
  let counter = 0;

  /** Returns a number in [0, 1). */
  function getFraction() {
    counter += 1;
    return createHash("sha256").update(`${seed}:${counter}`).digest().readUInt32BE() / 2 ** 32;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
