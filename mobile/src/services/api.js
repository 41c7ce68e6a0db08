import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { onlineManager } from "@tanstack/react-query";
import { AxiosError, create as createAxios, isCancel } from "axios";
import { createResponseError, RequestError } from "./RequestError";
import { SERVER_URL } from "./serverUrl";
import { translator } from "./translator";

/** Calls resolve with the response body and reject with a RequestError. */
export const api = createAxios({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let credentials = null;

/** Takes `{ token, onUnauthorized }`, or null when signed out. */
export function setApiCredentials(newCredentials) {
  credentials = newCredentials;
}

export function withIdempotencyKey(key) {
  return { headers: { "Idempotency-Key": key } };
}

function getAuthorization() {
  return credentials ? `Bearer ${credentials.token}` : undefined;
}

function isFromPreviousSession(config) {
  return config.headers.Authorization !== getAuthorization();
}

function addHeaders(config) {
  config.headers.Authorization ??= getAuthorization();
  config.headers["Accept-Language"] = translator.language;
  return config;
}

function unwrapResponse(response) {
  onlineManager.setOnline(true);
  if (isFromPreviousSession(response.config)) throw new RequestError({ code: "cancelled" });
  return response.data;
}

// Android reports OkHttp's call timeout as a network error with the text "timeout".
function isTimeout(error) {
  if (error.code === AxiosError.ERR_NETWORK) return error.request?.responseText === "timeout";
  return error.code === AxiosError.ETIMEDOUT;
}

function normalizeError(error) {
  if (isCancel(error) || isFromPreviousSession(error.config)) {
    throw new RequestError({ code: "cancelled" });
  }
  const requestError = isTimeout(error)
    ? new RequestError({ code: "timeout" })
    : createResponseError(error.response?.data, error.response?.status);
  onlineManager.setOnline(!requestError.isConnectionFailure);
  if (requestError.status === 401) credentials?.onUnauthorized();
  throw requestError;
}

// Synchronous, so that a call carries the token of the session that made it.
api.interceptors.request.use(addHeaders, null, { synchronous: true });
api.interceptors.response.use(unwrapResponse, normalizeError);
