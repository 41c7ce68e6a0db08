import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { OperatorError } from "../run-entry-point.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

export async function migrateDatabase({ db, logger }) {
  const client = await db.pool.connect().catch((error) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      logger,
    });
  } finally {
    client.release();
  }
}
