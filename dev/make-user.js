// Usage: node dev/make-user.js --roles locum,client --count 3
import { parseArgs } from "node:util";
import { ROLES } from "@aflos/rules/enums";
import { prepareDatabase } from "../server/src/prepare-database.js";
import { OperatorError, runEntryPoint } from "../server/src/run-entry-point.js";
import { systemClock } from "../server/src/services.js";
import { DEV_DATABASE_NAME, ensureDatabase } from "./databases.js";
import { openDatabase } from "./open-database.js";
import { createVerifiedUser } from "./verified-user.js";

function readOptions() {
  const { values } = parseArgs({
    options: {
      roles: { type: "string", default: "locum" },
      count: { type: "string", default: "1" },
    },
  });
  const roles = [...new Set(values.roles.toLowerCase().split(/\s*,\s*/))];
  if (!roles.every((role) => ROLES.includes(role))) {
    throw new OperatorError(`--roles must list ${ROLES.join(" or ")}, got "${values.roles}".`);
  }
  if (!/^[1-9]\d*$/.test(values.count)) {
    throw new OperatorError(`--count must be a positive integer, got "${values.count}".`);
  }
  return { roles, count: Number(values.count) };
}

await runEntryPoint(async () => {
  const { roles, count } = readOptions();
  const connectionString = process.env.DATABASE_URL || (await ensureDatabase(DEV_DATABASE_NAME));
  const { db, logger } = openDatabase(connectionString);
  await prepareDatabase({ db, logger });

  for (let index = 0; index < count; index += 1) {
    const user = await createVerifiedUser({ db, clock: systemClock }, { roles });
    const { id, email, password, token } = user;
    console.log(JSON.stringify({ id, email, password, token }));
  }
  await db.close();
});
