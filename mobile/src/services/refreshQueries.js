import { hashKey } from "@tanstack/react-query";

const runsByClient = new WeakMap();

async function refetchUntilCurrent(queryClient, queryKey, run) {
  do {
    // A fetch that is already running may have read its data before the change.
    run.isOutdated = queryClient.isFetching({ queryKey, type: "active" }) > 0;
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  } while (run.isOutdated);
}

/**
 * Like invalidateQueries, for bursts of live events: one request per query runs at a time, none is
 * cancelled, and the last one starts after the last call.
 */
export function refreshQueries(queryClient, queryKey) {
  if (!runsByClient.has(queryClient)) runsByClient.set(queryClient, new Map());
  const runs = runsByClient.get(queryClient);
  const hash = hashKey(queryKey);

  if (runs.has(hash)) {
    runs.get(hash).isOutdated = true;
  } else {
    const run = {};
    runs.set(hash, run);
    run.promise = refetchUntilCurrent(queryClient, queryKey, run).finally(() => runs.delete(hash));
  }
  return runs.get(hash).promise;
}
