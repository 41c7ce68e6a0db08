import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { createPushInbox } from "../../../dev/push-inbox.js";
import { startTestServer } from "../../support/test-server.js";

const BUILD_DIRECTORIES = {
  production: fileURLToPath(new URL("../../../mobile/dist", import.meta.url)),
  dev: fileURLToPath(new URL("../../../dev/mobile/dist", import.meta.url)),
};

// Each window downloads the whole script, and compressing it takes a third of a CPU second.
function disableCompression(request, _response, next) {
  delete request.headers["accept-encoding"];
  next();
}

/** Serves the web build of the "production" or the "dev" entry, on a copy of `templateDatabase`. */
export async function startWebServer(appEntry, templateDatabase) {
  const webBuildDirectory = BUILD_DIRECTORIES[appEntry];
  if (!existsSync(webBuildDirectory)) {
    throw new Error(`${webBuildDirectory} is missing. Run "npm run test:bundles" first.`);
  }
  const { pushSender, router } = createPushInbox();
  return startTestServer({
    database: await createTemporaryDatabase({ template: templateDatabase.name }),
    standIns: { pushSender },
    appOptions: {
      webBuildDirectory,
      middleware: [disableCompression, ...(appEntry === "dev" ? [router] : [])],
    },
  });
}
