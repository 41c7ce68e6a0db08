import { createTemporaryDatabase } from "../../dev/databases.js";
import { startMailInbox } from "../../dev/mail-inbox.js";
import { createPushInbox } from "../../dev/push-inbox.js";
import { createVerifiedUser } from "../../dev/verified-user.js";
import { createServer } from "../../server/src/create-server.js";
import { runSweep } from "../../server/src/jobs/sweep.js";
import { createLogger } from "../../server/src/logger.js";
import { prepareDatabase } from "../../server/src/prepare-database.js";
import { closeServices, createServices } from "../../server/src/services.js";
import { readSettings } from "../../server/src/settings.js";
import { createApiClient } from "./api-client.js";
import { UTRECHT_HOME } from "./fixtures.js";
import { createTestClock } from "./test-clock.js";
import { createTestEnvironment } from "./test-environment.js";
import { waitForDeliveries } from "./wait-for-deliveries.js";

/**
 * Starts the real server in this process, with a new database, a mail inbox and a test clock.
 * `environment` overrides settings, `standIns` overrides services, `appOptions` goes to createApp.
 * `database` replaces the new database, and is likewise dropped by `stop`.
 */
export async function startTestServer({ environment, standIns, appOptions, ...options } = {}) {
  const database =
    options.database ??
    (await createTemporaryDatabase({ template: process.env.TEST_TEMPLATE_DATABASE }));
  const inbox = await startMailInbox();
  const settings = readSettings(
    await createTestEnvironment({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      ...environment,
    }),
  );
  const services = {
    ...createServices(settings, createLogger({ level: "error", destination: process.stderr })),
    clock: createTestClock(),
    pushSender: createPushInbox().pushSender,
    ...standIns,
  };
  await prepareDatabase(services);
  const server = createServer(services, appOptions);
  await server.start();

  async function createUser(overrides) {
    const user = await createVerifiedUser(services, overrides);
    return { ...user, api: createApiClient(settings.publicUrl, user.token) };
  }

  return {
    url: settings.publicUrl,
    context: server.context,
    db: services.db,
    clock: services.clock,
    inbox,
    pushSender: services.pushSender,
    waitForDeliveries: () => waitForDeliveries(server),
    runSweep: () => runSweep(server.context),
    anonymousApi: createApiClient(settings.publicUrl),
    createUser,
    createLocum: (overrides) => createUser({ roles: ["locum"], ...UTRECHT_HOME, ...overrides }),
    createClient: (overrides) => createUser({ roles: ["client"], ...overrides }),
    async stop() {
      await server.stop();
      await closeServices(services);
      await inbox.stop();
      await database.drop();
    },
  };
}
