import { SECOND_MS } from "@aflos/rules/limits";
import { createAdapter } from "@socket.io/postgres-adapter";
import { createAdapterPool } from "./adapter-pool.js";

const BATCH_EVENT = "commands";
// NOTIFY takes a database-wide lock until its commit, so commands share one per interval.
const BATCH_INTERVAL_MS = 5;
const RESYNC_DELAY_MS = 2 * SECOND_MS;

/**
 * Runs commands on every server process. `handlers` maps a command's name to its local effect,
 * and must have `resync`, which runs wherever commands may have been lost.
 */
export function createRelay({ settings, logger }, { io, handlers }) {
  let pool;
  let batch = [];
  let batchTimer;
  let resyncTimer;

  async function runLocally([name, payload]) {
    try {
      await handlers[name](payload);
    } catch (error) {
      logger.warn({ err: error, command: name }, "live command failed");
      scheduleResync();
    }
  }

  function flushBatch() {
    clearTimeout(batchTimer);
    if (batch.length > 0) io.serverSideEmit(BATCH_EVENT, batch);
    batch = [];
  }

  function runEverywhere(name, payload) {
    if (!pool) return;
    runLocally([name, payload]);
    if (batch.length === 0) batchTimer = setTimeout(flushBatch, BATCH_INTERVAL_MS);
    batch.push([name, payload]);
  }

  function scheduleResync() {
    resyncTimer ??= setTimeout(() => {
      resyncTimer = undefined;
      runEverywhere("resync");
    }, RESYNC_DELAY_MS).unref();
  }

  return {
    runEverywhere,
    scheduleResync,

    /** Resolves once this process receives the commands of the others. */
    start() {
      return new Promise((resolve) => {
        let hasListened = false;
        pool = createAdapterPool({
          connectionString: settings.databaseUrl,
          logger,
          onListening() {
            if (hasListened) runLocally(["resync"]);
            hasListened = true;
            resolve();
          },
          onQueryError(error) {
            logger.warn({ err: error }, "live relay failed");
            scheduleResync();
          },
        });
        io.adapter(createAdapter(pool));
        io.on(BATCH_EVENT, (commands) => commands.forEach(runLocally));
      });
    },

    async stop() {
      if (!pool) return;
      flushBatch();
      const closingPool = pool;
      pool = undefined;
      await io.close();
      await closingPool.close();
    },
  };
}
