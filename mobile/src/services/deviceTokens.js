import { api } from "./api";
import { withRequestTimeout } from "./RequestError";

/** Resolves with this device's token once the server has it. */
export async function registerDevice(pushChannel) {
  // Without a connection, iOS neither returns a token nor fails.
  const deviceToken = await withRequestTimeout(pushChannel.getToken());
  await api.put("/device-token", deviceToken);
  return deviceToken;
}
