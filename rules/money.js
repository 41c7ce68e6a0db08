import { HOUR_MS } from "./limits.js";
import { getDurationMs } from "./time.js";

// Three digits after a separator could be thousands or decimals, so they do not match.
const TYPED_AMOUNT = /^(?:€|euro?)?\s*(\d+)(?:[.,](?:(\d{1,2})|[-–=]{0,2}))?\s*(?:€|euro?)?$/i;

export function toCents(euros) {
  return Math.round(euros * 100);
}

export function hasWholeCents(euros) {
  return toCents(euros) / 100 === euros;
}

/** Parses typed euros such as "107,46" or "€ 150,-". Returns null for invalid or ambiguous text. */
export function parseEuros(text) {
  const match = TYPED_AMOUNT.exec(text.trim());
  if (!match) return null;
  const [, wholeEuros, decimals = "0"] = match;
  return Number(`${wholeEuros}.${decimals}`);
}

export function getTotalPay(shift) {
  return Math.round((toCents(shift.ratePerHour) * getDurationMs(shift)) / HOUR_MS) / 100;
}
