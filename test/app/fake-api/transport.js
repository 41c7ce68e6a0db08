// Carries the app's requests to the fake API: axios for the API, and fetch for expo-auth-session.
import { AxiosError, CanceledError } from "axios";
import { Platform } from "react-native";

let connectedApi;

export function connectFakeApi(fakeApi) {
  connectedApi = fakeApi;
}

function getQuery(url, params = {}) {
  const presentParams = Object.entries(params).filter(([, value]) => (value ?? null) !== null);
  return Object.fromEntries([...url.searchParams, ...new URLSearchParams(presentParams)]);
}

// React Native on Android does not recognise OkHttp's call timeout as a timeout.
function createTimeoutError(config) {
  return Platform.OS === "android"
    ? new AxiosError("Network Error", AxiosError.ERR_NETWORK, config, { responseText: "timeout" })
    : new AxiosError("Timeout exceeded", AxiosError.ETIMEDOUT, config);
}

export async function sendAxiosRequest(config) {
  const url = new URL(config.baseURL + config.url);
  const result = await connectedApi.handleRequest({
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: getQuery(url, config.params),
    headers: config.headers.toJSON(),
    body: config.data ? JSON.parse(config.data) : {},
  });
  if (config.signal?.aborted) throw new CanceledError(undefined, config);
  if (result === "offline") throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (result === "timeout") {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw createTimeoutError(config);
  }
  const response = { config, status: result.status, data: result.json, headers: {} };
  if (config.validateStatus(result.status)) return response;
  throw new AxiosError(
    `Status ${result.status}`,
    AxiosError.ERR_BAD_REQUEST,
    config,
    null,
    response,
  );
}

export async function sendFetchRequest(url, { method, headers, body }) {
  const result = await connectedApi.handleRequest({
    method,
    path: new URL(url).pathname,
    query: {},
    headers,
    body: Object.fromEntries(new URLSearchParams(body)),
  });
  if (result === "offline") throw new TypeError("Network request failed");
  if (result === "timeout") return new Promise(() => {});
  return {
    status: result.status,
    headers: new Headers(),
    json: async () => JSON.parse(result.json),
  };
}
