import { TokenRequest } from "expo-auth-session";
import { api } from "./api";
import { createResponseError, withRequestTimeout } from "./RequestError";
import { SERVER_URL } from "./serverUrl";
import { translator } from "./translator";

/** Resolves with a bearer token, or rejects with a RequestError. */
export function requestAccessToken({ email, password }) {
  const request = new TokenRequest(
    {
      clientId: "aflos-app",
      extraParams: { email, password },
      extraHeaders: { "Accept-Language": translator.language },
    },
    "password",
  );
  // TokenRequest takes neither a timeout nor an abort signal.
  return withRequestTimeout(
    request.performAsync({ tokenEndpoint: `${SERVER_URL}/auth/sign-in` }).then(
      (response) => response.accessToken,
      (error) => Promise.reject(createResponseError(error.params)),
    ),
  );
}

export function fetchAccount({ signal } = {}) {
  return api.get("/account", { signal });
}
