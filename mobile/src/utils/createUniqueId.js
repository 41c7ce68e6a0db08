import { getRandomValues } from "expo-crypto";

/** Returns 128 random bits as text. Browsers offer randomUUID only over HTTPS and on localhost. */
export function createUniqueId() {
  return getRandomValues(new Uint32Array(4)).join("-");
}
