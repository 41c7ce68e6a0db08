import { createDatabase } from "./db/database.js";
import { createLogger } from "./logger.js";

export const systemClock = { now: () => new Date() };

/** Builds the real external dependencies that createServer takes. */
export function createServices(settings, logger = createLogger()) {
  return {
    settings,
    logger,
    clock: systemClock,
    db: createDatabase({ connectionString: settings.databaseUrl, logger }),
  };
}

export async function closeServices({ db }) {
  await db.close();
}
