import { createReadStream } from "node:fs";
import { parseArgs } from "node:util";
import { createDatabase } from "../src/db/database.js";
import { createLogger } from "../src/logger.js";
import {
  formatCount,
  formatSkipCounts,
  importAddresses,
} from "../src/places/import/import-addresses.js";
import { prepareDatabase } from "../src/prepare-database.js";
import { OperatorError, runEntryPoint } from "../src/run-entry-point.js";
import { readDatabaseUrl } from "../src/settings.js";

const USAGE = "Usage: npm run places:import -- [--allow-fewer] FILE (- is standard input)";

function readArguments() {
  const { values, positionals } = parseArgs({ strict: false });
  const { "allow-fewer": allowFewer, ...unknownOptions } = values;
  if (positionals.length !== 1 || Object.keys(unknownOptions).length > 0) {
    throw new OperatorError(USAGE);
  }
  return { path: positionals[0], allowFewer: allowFewer === true };
}

await runEntryPoint(async () => {
  const { path, allowFewer } = readArguments();
  const logger = createLogger({ level: "warn", destination: process.stderr });
  const db = createDatabase({ connectionString: readDatabaseUrl(process.env), logger });
  await prepareDatabase({ db, logger });

  const input = path === "-" ? process.stdin : createReadStream(path);
  const options = { input, allowFewer, onProgress: console.log };
  const result = await importAddresses({ db }, options).catch((error) => {
    if (error instanceof OperatorError) error.message += "\nNothing was changed.";
    throw error;
  });
  console.log(
    `Imported ${formatCount(result.addressCount)} addresses: ` +
      `${formatCount(result.streetCount)} streets in ${formatCount(result.townCount)} towns`,
  );
  for (const line of formatSkipCounts(result.skipCounts)) console.log(line);
  await db.close();
});
