import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createPushInbox } from "../../../dev/push-inbox.js";
import { startTestServer } from "../../support/test-server.js";

const BUILD_DIRECTORIES = {
  production: fileURLToPath(new URL("../../../mobile/dist", import.meta.url)),
  dev: fileURLToPath(new URL("../../../dev/mobile/dist", import.meta.url)),
};

/** Starts a test server that serves the web build of the "production" or the "dev" entry. */
export function startWebServer(appEntry, database) {
  const webBuildDirectory = BUILD_DIRECTORIES[appEntry];
  if (!existsSync(webBuildDirectory)) {
    throw new Error(`${webBuildDirectory} is missing. Run "npm run test:bundles" first.`);
  }
  const { pushSender, router } = createPushInbox();
  return startTestServer({
    database,
    standIns: { pushSender },
    appOptions: { webBuildDirectory, middleware: appEntry === "dev" ? [router] : [] },
  });
}
