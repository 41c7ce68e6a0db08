/**
 * Drains a queue with up to `concurrency` workers. `claimWork` resolves with a falsy value when
 * the queue is empty; `processWork` receives any other value. After an error, or an empty queue,
 * the workers exit until the next `wake`.
 */
export function createConsumer({ concurrency = 1, claimWork, processWork }, logger) {
  const workers = new Set();
  let wakeCount = 0;
  let isStopped = false;

  async function drainQueue() {
    while (!isStopped) {
      const wakeCountBeforeClaim = wakeCount;
      const work = await claimWork();
      if (work) {
        startWorker();
        await processWork?.(work);
      } else if (wakeCount === wakeCountBeforeClaim) {
        return;
      }
    }
  }

  function startWorker() {
    if (workers.size >= concurrency) return;
    const worker = drainQueue()
      .catch((error) => logger.error({ err: error }, "queue consumer failed"))
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  return {
    wake() {
      wakeCount += 1;
      startWorker();
    },

    /** Resolves once the claimed work is processed. */
    async stop() {
      isStopped = true;
      await Promise.all(workers);
    },
  };
}
