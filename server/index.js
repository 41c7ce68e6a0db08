import { createServer } from "./src/create-server.js";
import { prepareDatabase } from "./src/prepare-database.js";
import { runEntryPoint } from "./src/run-entry-point.js";
import { closeServices, createServices } from "./src/services.js";
import { readSettings } from "./src/settings.js";
import { waitForStopSignal } from "./src/stop-signal.js";

await runEntryPoint(async () => {
  const services = createServices(readSettings(process.env));
  await prepareDatabase(services);

  const server = createServer(services);
  const port = await server.start();
  services.logger.info({ port }, "server listening");

  await waitForStopSignal();
  await server.stop();
  await closeServices(services);
  services.logger.info("server stopped");
});
