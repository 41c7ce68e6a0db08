import { getTownName } from "./text.js";

const TOWN_AFTER_NUMBER_OR_POSTCODE = /^(.*?(?:\d{4} ?[A-Z]{2}|\d[a-zA-Z]{0,2})) (\D{4,})$/;

/**
 * Makes an address that the user typed end in a comma-separated town, as cards expect.
 * `nearbyTownName`, which is optional, is added only if the text names no town of its own.
 */
export function completeOwnAddress(typedText, nearbyTownName) {
  const text = typedText.replace(/^[\s,]+|[\s,]+$/g, "");
  if (text && !/\d/.test(getTownName(text))) return text;
  const [, address = text, townName = nearbyTownName] =
    TOWN_AFTER_NUMBER_OR_POSTCODE.exec(text) ?? [];
  return [address, townName].filter(Boolean).join(", ");
}
