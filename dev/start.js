// Usage: npm run dev [-- --lan]
import { parseArgs } from "node:util";
import { closeHttpServer, listenOnPort } from "../server/src/http/listener.js";
import { runEntryPoint } from "../server/src/run-entry-point.js";
import { waitForStopSignal } from "../server/src/stop-signal.js";
import { resolveAddresses } from "./addresses.js";
import { startDevServer } from "./dev-server.js";
import { startExpoServer } from "./expo-server.js";
import { createInboxViewer } from "./inbox/inbox-viewer.js";
import { startMailInbox } from "./mail-inbox.js";
import { CLIENT_LOGIN, DUAL_ROLE_LOGIN, LOCUM_LOGIN } from "./seed/people.js";
import { TEST_PASSWORD } from "./verified-user.js";

function printInstructions({ app, server, inbox, isLan }) {
  const phoneHint = isLan ? `open ${app.url} in a development build` : "npm run dev -- --lan";
  console.log(`
Aflos is running. Ctrl-C stops it.

  App          ${app.url}
  Server       ${server.url}
  Mail inbox   ${inbox.url}
  On a phone   ${phoneHint}

  Locum        ${LOCUM_LOGIN.email}
  Client       ${CLIENT_LOGIN.email}
  Both roles   ${DUAL_ROLE_LOGIN.email}
  Password     ${TEST_PASSWORD}
`);
}

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
  const addresses = await resolveAddresses({ isLan: values.lan });

  const inbox = await startMailInbox();
  const inboxViewer = createInboxViewer(inbox.mails);
  await listenOnPort(inboxViewer, addresses.inbox);
  const server = await startDevServer({ addresses, smtpUrl: inbox.url });
  const expoServer = await startExpoServer(addresses);
  printInstructions(addresses);

  await Promise.race([waitForStopSignal(), expoServer.exited]);
  await Promise.all([expoServer.stop(), server.stop(), closeHttpServer(inboxViewer)]);
  await inbox.stop();
});
