import { migrateDatabase } from "./db/migrate.js";
import { loadBundledPlaces } from "./places/load-bundled-places.js";

/** Brings the database to the state that this release needs. Safe to run concurrently. */
export async function prepareDatabase({ db, logger }) {
  await migrateDatabase({ db, logger });
  await loadBundledPlaces({ db, logger });
}
