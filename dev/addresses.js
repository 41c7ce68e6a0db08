import net from "node:net";
import { networkInterfaces } from "node:os";
import { listenOnPort } from "../server/src/http/listener.js";
import { OperatorError } from "../server/src/run-entry-point.js";

const DEFAULT_PORTS = { PORT: 3000, APP_PORT: 8081, INBOX_PORT: 8025 };

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface)
    throw new OperatorError("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

async function readFreePort(variableName) {
  const port = Number(process.env[variableName] || DEFAULT_PORTS[variableName]);
  // "localhost" can be the IPv6 loopback, where another program may listen.
  for (const host of ["127.0.0.1", "localhost"]) {
    const probe = net.createServer();
    await listenOnPort(probe, { host, port }).catch(() => {
      throw new OperatorError(
        `Port ${port} is not available. Stop the program that uses it, or set ${variableName}.`,
      );
    });
    await new Promise((resolve) => probe.close(resolve));
  }
  return port;
}

/** The test logins have a known password, so only `isLan` exposes the server to the network. */
export async function resolveAddresses({ isLan }) {
  const hostName = isLan ? getLanAddress() : "localhost";
  const serverPort = await readFreePort("PORT");
  const appPort = await readFreePort("APP_PORT");
  const inboxPort = await readFreePort("INBOX_PORT");
  return {
    isLan,
    server: {
      host: isLan ? "0.0.0.0" : "127.0.0.1",
      port: serverPort,
      url: `http://${hostName}:${serverPort}`,
    },
    app: { port: appPort, url: `http://${hostName}:${appPort}` },
    inbox: { host: "127.0.0.1", port: inboxPort, url: `http://localhost:${inboxPort}` },
  };
}
