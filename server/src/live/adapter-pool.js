import { SECOND_MS } from "@aflos/rules/limits";
import pg from "pg";

// One connection listens and one publishes.
const POOL_SIZE = 2;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Returns the pool for @socket.io/postgres-adapter, which calls `connect` for its listener only.
 * On a plain pg.Pool, a dropped listener connection is an uncaught exception and leaks its client.
 */
export function createAdapterPool({ connectionString, logger, onListening, onQueryError }) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    application_name: "aflos-live",
  });
  const logConnectionError = (error) => logger.warn({ err: error }, "live connection lost");
  pool.on("error", logConnectionError);
  const runningQueries = new Set();

  return {
    async query(text, values) {
      const runningQuery = pool.query(text, values);
      runningQueries.add(runningQuery);
      try {
        return await runningQuery;
      } catch (error) {
        onQueryError(error);
        throw error;
      } finally {
        runningQueries.delete(runningQuery);
      }
    },

    async connect() {
      const client = await pool.connect();
      const releaseClient = client.release;
      let isReleased = false;
      client.release = () => {
        if (!isReleased) releaseClient(true);
        isReleased = true;
      };
      client.on("error", (error) => {
        logConnectionError(error);
        client.release();
      });
      // The adapter's first and only query on this client is LISTEN.
      client.once("drain", onListening);
      return client;
    },

    async close() {
      while (runningQueries.size > 0) await Promise.allSettled(runningQueries);
      await pool.end();
    },
  };
}
