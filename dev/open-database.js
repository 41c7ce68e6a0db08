import { createDatabase } from "../server/src/db/database.js";
import { createLogger } from "../server/src/logger.js";

/** Returns `{ db, logger }` for a script whose standard output must stay free of log lines. */
export function openDatabase(connectionString) {
  const logger = createLogger({ level: "error", destination: process.stderr });
  return { db: createDatabase({ connectionString, logger }), logger };
}
