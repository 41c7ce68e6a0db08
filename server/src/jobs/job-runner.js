import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@aflos/rules/limits";
import { Logger, run, runMigrations } from "graphile-worker";
import pg from "pg";
import { lockJobSchema } from "./queries.js";

// One connection listens for new jobs; the others serve the workers and cron.
const POOL_SIZE = 3;
// The second worker keeps a long sweep from delaying a wake-up.
const CONCURRENT_JOB_COUNT = 2;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const RESTART_DELAY_MS = SECOND_MS;

function createJobLogger(logger) {
  return new Logger(() => (level, message) => {
    if (level === "error" || level === "warning") logger.warn({ source: "jobs" }, message);
  });
}

function createJobPool({ db, logger }) {
  const pool = new pg.Pool({
    connectionString: db.pool.options.connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn({ err: error }, "job connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export async function migrateJobSchema({ db, logger }) {
  const pgPool = createJobPool({ db, logger });
  try {
    // graphile-worker's first migration fails when two processes run it at once.
    await db.runTransaction(async (transaction) => {
      await lockJobSchema(transaction);
      await runMigrations({ pgPool, logger: createJobLogger(logger) });
    });
  } finally {
    await pgPool.end();
  }
}

/** Starts graphile-worker with `taskList` and `crontab`, on its own connections. */
export async function startJobRunner({ db, logger }, { taskList, crontab }) {
  const pgPool = createJobPool({ db, logger });
  const startRunner = () =>
    run({
      pgPool,
      taskList,
      crontab,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      logger: createJobLogger(logger),
      // Only batched results are retried; otherwise a dropped connection is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  let requestStop;
  const stopRequest = new Promise((resolve) => (requestStop = () => resolve(true)));

  // A runner ends by itself when the database stays unreachable for minutes.
  async function superviseRunner(firstRunner) {
    let runner = firstRunner;
    while (!(await Promise.race([stopRequest, runner?.promise.catch(() => {})]))) {
      logger.warn("restarting the job runner");
      await sleep(RESTART_DELAY_MS);
      runner = await startRunner().catch(() => undefined);
    }
    await Promise.allSettled([runner?.stop(), runner?.promise]);
    await pgPool.end();
  }
  const supervision = superviseRunner(await startRunner());

  return {
    stop() {
      requestStop();
      return supervision;
    },
  };
}
