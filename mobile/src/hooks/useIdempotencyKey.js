import { useRef } from "react";
import { createUniqueId } from "@/utils/createUniqueId";

/**
 * `getKey(body)` returns the same key while `body` is unchanged, so that a retry after a
 * timeout creates no duplicate.
 */
export function useIdempotencyKey() {
  const lastAttempt = useRef(null);

  function getKey(body) {
    const serializedBody = JSON.stringify(body);
    if (!lastAttempt.current || lastAttempt.current.serializedBody !== serializedBody) {
      lastAttempt.current = { serializedBody, key: createUniqueId() };
    }
    return lastAttempt.current.key;
  }

  return { getKey };
}
