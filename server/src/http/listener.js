import { once } from "node:events";
import { SECOND_MS } from "@aflos/rules/limits";
import { OperatorError } from "../run-entry-point.js";

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Resolves with the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(server, { host, port }) {
  server.listen(port, host);
  await once(server, "listening").catch((error) => {
    throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.code}.`);
  });
  return server.address().port;
}

/** Stops accepting connections and waits for running requests, up to DRAIN_TIMEOUT_MS. */
export async function closeHttpServer(server) {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(drainTimeout);
}
