import DataLoader from "dataloader";
import { selectCallersAndFeeds } from "./feed-queries.js";

// Small enough that a burst is still spread over several database connections.
const MAX_BATCH_SIZE = 8;

/** Feed requests that arrive in one turn of the event loop share a statement. Nothing is cached. */
export function createFeedLoader({ db, clock }) {
  return new DataLoader((requests) => selectCallersAndFeeds(db, requests, clock.now()), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}
