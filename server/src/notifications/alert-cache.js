import { MINUTE_MS } from "@aflos/rules/limits";
import { LRUCache } from "lru-cache";

// Two languages, times the distances from 0 to 200 km, fit with room to spare.
const MAX_ENTRY_COUNT = 500;

/**
 * Caches `build(context, delivery)` for alerts. Formatting takes half of a mail's CPU time, and
 * the alerts of one run differ only in language, dates and distance.
 */
export function cacheForAlerts(build) {
  const cacheByContext = new WeakMap();

  return (context, delivery) => {
    if (delivery.kind !== "alert") return build(context, delivery);
    if (!cacheByContext.has(context)) {
      // Building from the key keeps every other detail of a recipient out of the shared value.
      const memoMethod = (key) => build(context, JSON.parse(key));
      cacheByContext.set(
        context,
        new LRUCache({ max: MAX_ENTRY_COUNT, ttl: MINUTE_MS, memoMethod }),
      );
    }
    const { kind, language, vacancies } = delivery;
    return cacheByContext.get(context).memo(JSON.stringify({ kind, language, vacancies }));
  };
}
