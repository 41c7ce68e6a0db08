import { parseArgs } from "node:util";
import { emailSchema } from "@aflos/rules/schemas/accounts";
import { findCredentialsByEmail, liftSuspension } from "../src/accounts/queries.js";
import { createDatabase } from "../src/db/database.js";
import { createLive } from "../src/live/create-live.js";
import { createLogger } from "../src/logger.js";
import { suspendAccount } from "../src/moderation/suspend-account.js";
import { OperatorError, runEntryPoint } from "../src/run-entry-point.js";
import { systemClock } from "../src/services.js";
import { readDatabaseUrl } from "../src/settings.js";

const USAGE = "Usage: npm run account:suspend -- EMAIL [--lift]";

function readArguments() {
  try {
    const { values, positionals } = parseArgs({
      options: { lift: { type: "boolean" } },
      allowPositionals: true,
    });
    return { email: emailSchema.parse(positionals.join(" ")), shouldLift: values.lift };
  } catch {
    throw new OperatorError(USAGE);
  }
}

async function findUserId(db, email) {
  const account = await findCredentialsByEmail(db, email).catch((error) => {
    throw new OperatorError(`Cannot read DATABASE_URL: ${error.message || error.code}.`);
  });
  if (!account) throw new OperatorError(`No account has the e-mail address ${email}.`);
  return account.id;
}

await runEntryPoint(async () => {
  const { email, shouldLift } = readArguments();
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = createLogger({ level: "warn", destination: process.stderr });
  const db = createDatabase({ connectionString: databaseUrl, logger });
  const userId = await findUserId(db, email);

  if (shouldLift) {
    await liftSuspension(db, userId);
    console.log(`${email} can sign in again.`);
  } else {
    const services = { db, logger, clock: systemClock, settings: { databaseUrl } };
    const live = createLive(services);
    await live.start();
    await suspendAccount({ ...services, live }, userId);
    await live.stop();
    console.log(`${email} is suspended: signed out everywhere, postings closed. Bookings stand.`);
  }
  await db.close();
});
