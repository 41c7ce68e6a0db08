import { createTemporaryDatabase } from "../../dev/databases.js";
import { openDatabase } from "../../dev/open-database.js";
import { prepareDatabase } from "../../server/src/prepare-database.js";

/** Creates a prepared, empty database. Copying it is faster than preparing another. */
export async function createTemplateDatabase() {
  const database = await createTemporaryDatabase();
  const { db, logger } = openDatabase(database.url);
  await prepareDatabase({ db, logger });
  await db.close();
  return database;
}
