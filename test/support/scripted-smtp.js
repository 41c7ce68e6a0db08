import net from "node:net";
import { pipeline } from "node:stream";
import { startSmtpServer } from "../../dev/smtp-server.js";
import { listenOnPort } from "../../server/src/http/listener.js";

// smtp-server always ends a session with a 421, so a silent drop needs a relay in front of it.
async function startRelay(targetPort) {
  const sockets = new Set();
  const relay = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = net.connect({ host: "127.0.0.1", port: targetPort, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const port = await listenOnPort(relay, { host: "127.0.0.1", port: 0 });
  return {
    url: `smtp://127.0.0.1:${port}`,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    close: () => relay.close(),
  };
}

/**
 * A loopback SMTP server whose answers a test sets per recipient, with `setBehavior(address, …)`:
 * `{ responseCode }` refuses the recipient, and `{ stallAt }` never answers "recipient" or "data".
 * `recipients` lists an address for each mail that arrived whole, acknowledged or not.
 */
export async function startScriptedSmtp() {
  const behaviorByAddress = new Map();
  const recipients = [];
  let defaultBehavior = {};
  const getBehavior = (address) => behaviorByAddress.get(address) ?? defaultBehavior;

  const smtpServer = await startSmtpServer({
    onRcptTo({ address }, _session, answer) {
      const { responseCode, stallAt } = getBehavior(address);
      if (responseCode) answer(Object.assign(new Error(`Refused ${address}`), { responseCode }));
      else if (stallAt !== "recipient") answer();
    },
    onData(stream, session, acknowledge) {
      const [{ address }] = session.envelope.rcptTo;
      stream.resume().on("end", () => {
        recipients.push(address);
        if (getBehavior(address).stallAt !== "data") acknowledge();
      });
    },
  });
  const relay = await startRelay(smtpServer.port);

  return {
    url: relay.url,
    dropConnections: relay.dropConnections,
    recipients,
    countMailsTo: (address) => recipients.filter((recipient) => recipient === address).length,
    setBehavior: (address, behavior) => behaviorByAddress.set(address, behavior),
    setDefaultBehavior: (behavior) => (defaultBehavior = behavior),
    async stop() {
      relay.close();
      relay.dropConnections();
      await smtpServer.stop();
    },
  };
}
