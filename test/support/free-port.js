import net from "node:net";
import { listenOnPort } from "../../server/src/http/listener.js";

/** A server's PUBLIC_URL holds its port, so the port must be known before the server starts. */
export async function findFreePort() {
  const probe = net.createServer();
  const port = await listenOnPort(probe, { host: "127.0.0.1", port: 0 });
  await new Promise((resolve) => probe.close(resolve));
  return port;
}
