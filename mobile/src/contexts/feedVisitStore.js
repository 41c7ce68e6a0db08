import { createAccountStore } from "./accountStores";

/**
 * Both fields hold the createdAt of the newest vacancy seen, so the device's clock plays no part:
 * `seenThrough` up to now, and `newAfter` before this visit. They are null until the first visit.
 */
export const useFeedVisitStore = createAccountStore(
  "feed-visit",
  () => ({ seenThrough: null, newAfter: null }),
  { merge: (stored, initial) => (stored ? { ...stored, newAfter: stored.seenThrough } : initial) },
);

export function startFeedVisit() {
  useFeedVisitStore.setState(({ seenThrough }) => ({ newAfter: seenThrough }));
}

export function markFeedSeenThrough(timestamp) {
  useFeedVisitStore.setState(({ seenThrough, newAfter }) => ({
    seenThrough: Math.max(seenThrough ?? timestamp, timestamp),
    newAfter: newAfter ?? timestamp,
  }));
}
