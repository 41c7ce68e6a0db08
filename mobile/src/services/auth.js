import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { TokenRequest } from "expo-auth-session";
import { api } from "./api";
import { createResponseError, RequestError } from "./RequestError";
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
  return new Promise((resolve, reject) => {
    // TokenRequest takes neither a timeout nor an abort signal.
    const timer = setTimeout(
      () => reject(new RequestError({ code: "timeout" })),
      REQUEST_TIMEOUT_MS,
    );
    request
      .performAsync({ tokenEndpoint: `${SERVER_URL}/auth/sign-in` })
      .then((response) => resolve(response.accessToken))
      .catch((error) => reject(createResponseError(error.params)))
      .finally(() => clearTimeout(timer));
  });
}

export function fetchAccount({ signal } = {}) {
  return api.get("/account", { signal });
}
