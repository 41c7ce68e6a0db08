// A token that outlives a sign-out keeps its device token, and so that account's pushes, alive.
// It therefore stays in the secure store until the server has confirmed its revocation.
import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import axios from "axios";
import { SERVER_URL } from "./serverUrl";

const PENDING_TOKENS_KEY = "aflos.tokensToRevoke";

async function readPendingTokens(secureStore) {
  return JSON.parse((await secureStore.getItem(PENDING_TOKENS_KEY)) ?? "[]");
}

function writePendingTokens(secureStore, tokens) {
  return tokens.length > 0
    ? secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens))
    : secureStore.removeItem(PENDING_TOKENS_KEY);
}

async function revokeToken(secureStore, token) {
  // Not through `api`, which sends the current session's token.
  await axios.post("/auth/sign-out", undefined, {
    baseURL: SERVER_URL,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status === 204 || status === 401,
  });
  const pendingTokens = await readPendingTokens(secureStore);
  await writePendingTokens(
    secureStore,
    pendingTokens.filter((pendingToken) => pendingToken !== token),
  );
}

export async function queueTokenRevocation(secureStore, token) {
  await writePendingTokens(secureStore, [...(await readPendingTokens(secureStore)), token]);
}

/** A token whose request fails stays queued for the next call. */
export async function revokeQueuedTokens(secureStore) {
  const tokens = await readPendingTokens(secureStore);
  await Promise.allSettled(tokens.map((token) => revokeToken(secureStore, token)));
}
