import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { listenOnPort } from "../server/src/http/listener.js";

/** Starts a loopback SMTP server that appends each mail, parsed by mailparser, to `mails`. */
export async function startMailInbox({ port = 0 } = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient: session.envelope.rcptTo[0].address });
        acknowledge();
      }, acknowledge);
    },
  });
  // A sender that exits mid-session resets its connection, which is no fault of the inbox.
  smtpServer.on("error", () => {});
  const boundPort = await listenOnPort(smtpServer.server, { host: "127.0.0.1", port });

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    mails,
    listMailsTo: (address) => mails.filter((mail) => mail.recipient === address),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
