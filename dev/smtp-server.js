import { SMTPServer } from "smtp-server";
import { listenOnPort } from "../server/src/http/listener.js";

/** Starts a loopback SMTP server. `handlers` are smtp-server's, such as onRcptTo and onData. */
export async function startSmtpServer({ port = 0, ...handlers }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  // A sender that exits mid-session resets its connection, which is no fault of this server.
  smtpServer.on("error", () => {});
  const boundPort = await listenOnPort(smtpServer.server, { host: "127.0.0.1", port });

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
