import { MINUTE_MS, SECOND_MS } from "@aflos/rules/limits";
import pg from "pg";

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
// A new connection starts without its prepared statements and catalog caches.
const IDLE_TIMEOUT_MS = 3 * MINUTE_MS;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A calendar date stays "YYYY-MM-DD"; as a Date it would shift with the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

function toRecords({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    keys.forEach((key, index) => (record[key] = row[index]));
    return record;
  });
}

/**
 * The query interface of both the pool and a transaction. A `statement` is SQL text, or
 * `{ name, text }` for a prepared statement. Column names are returned in camelCase.
 */
function createQueryable(connection) {
  function runStatement(statement, values) {
    const config = typeof statement === "string" ? { text: statement } : statement;
    return connection.query({ ...config, values, rowMode: "array" });
  }

  return {
    queryRows: async (statement, values) => toRecords(await runStatement(statement, values)),
    /** Resolves with the first row, or undefined. */
    queryRow: async (statement, values) => toRecords(await runStatement(statement, values))[0],
    /** Resolves with the affected row count. */
    execute: async (statement, values) => (await runStatement(statement, values)).rowCount,
  };
}

async function runTransaction(pool, work) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  let rollbackError;
  try {
    await client.query("BEGIN");
    result = await work({
      ...createQueryable(client),
      client,
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await client.query("COMMIT");
  } catch (error) {
    await client.query("ROLLBACK").catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    // Passing an error makes the pool discard the connection.
    client.release(rollbackError);
  }
  for (const callback of commitCallbacks) callback();
  return result;
}

export function createDatabase({ connectionString, logger }) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // JIT compilation takes longer than any of these queries.
    options: "-c jit=off -c timezone=UTC",
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn({ err: error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) => client.off("error", logConnectionError));

  return {
    ...createQueryable(pool),
    pool,
    /** Runs `work(transaction)`; `transaction.afterCommit(callback)` defers a side effect. */
    runTransaction: (work) => runTransaction(pool, work),
    close: () => pool.end(),
  };
}
