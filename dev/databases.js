// Creates and drops the databases of the dev server, the tests and the benchmark.
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { OperatorError } from "../server/src/run-entry-point.js";

export const DEV_DATABASE_NAME = "aflos_dev";

// Linux packages admit the operating system user without a password only on this socket.
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

function getClusterUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const query = existsSync(LINUX_SOCKET_DIRECTORY) ? `?host=${LINUX_SOCKET_DIRECTORY}` : "";
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${query}`;
}

function getDatabaseUrl(name) {
  const url = new URL(getClusterUrl());
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new OperatorError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL to a role that may create databases.",
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and resolves with its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return getDatabaseUrl(name);
}

/** Creates a uniquely named database as a copy of `template`; "file_copy" suits a large one. */
export async function createTemporaryDatabase({
  purpose = "test",
  template = "template1",
  strategy = "wal_log",
} = {}) {
  const name = `aflos_${purpose}_${randomBytes(6).toString("hex")}`;
  await runAdminQuery(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(template)} STRATEGY ${strategy}`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
