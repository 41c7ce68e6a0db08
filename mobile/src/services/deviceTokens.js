import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { api } from "./api";
import { RequestError } from "./RequestError";

// Without a connection, iOS neither returns a token nor fails.
function getTokenWithTimeout(pushChannel) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RequestError({ code: "timeout" })),
      REQUEST_TIMEOUT_MS,
    );
    pushChannel
      .getToken()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves with this device's token once the server has it. */
export async function registerDevice(pushChannel) {
  const deviceToken = await getTokenWithTimeout(pushChannel);
  await api.put("/device-token", deviceToken);
  return deviceToken;
}
