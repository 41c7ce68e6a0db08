import { setApiCredentials } from "@/services/api";
import { fetchAccount, requestAccessToken } from "@/services/auth";
import {
  clearDestination,
  getDestinationRole,
  rememberCurrentScreens,
} from "@/services/navigation";
import { removePersistedQueries } from "@/services/queryPersistence";
import { queueTokenRevocation, revokeQueuedTokens } from "@/services/tokenRevocation";
import { clearAccountStores, loadAccountStores } from "./accountStores";
import { setActiveRole, setLanguage, setUser, useSessionStore } from "./sessionStore";

const TOKEN_KEY = "aflos.token";

async function startSession(secureStore, token) {
  await loadAccountStores();
  // Before the tabs mount, so that the right role's first tab lies under a linked screen.
  setActiveRole(getDestinationRole(useSessionStore.getState().user.id));
  setApiCredentials({ token, onUnauthorized: () => expireSession(secureStore) });
  useSessionStore.setState({ token });
}

async function expireSession(secureStore) {
  const { id, email } = useSessionStore.getState().user;
  rememberCurrentScreens(id);
  setApiCredentials(null);
  useSessionStore.setState({ token: null, user: { id, email, isExpired: true } });
  await Promise.all([secureStore.removeItem(TOKEN_KEY), removePersistedQueries()]);
}

/** Resumes the stored session without a request, so that the app also opens offline. */
export async function restoreSession(secureStore) {
  await useSessionStore.persist.rehydrate();
  const { user, language } = useSessionStore.getState();
  if (language) setLanguage(language);
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so this clears a first run.
  if (!user || user.isExpired) return secureStore.removeItem(TOKEN_KEY);

  const token = await secureStore.getItem(TOKEN_KEY);
  if (token) await startSession(secureStore, token);
}

export async function signIn(secureStore, { email, password }) {
  const token = await requestAccessToken({ email, password });
  setApiCredentials({ token, onUnauthorized: () => setApiCredentials(null) });
  const user = await fetchAccount();
  if (user.id !== useSessionStore.getState().user?.id) await clearAccountStores();
  setUser(user);
  await secureStore.setItem(TOKEN_KEY, token);
  await startSession(secureStore, token);
}

export async function signOut(secureStore) {
  const { token } = useSessionStore.getState();
  clearDestination();
  setApiCredentials(null);
  useSessionStore.setState({ token: null, user: null });
  await Promise.all([
    token && queueTokenRevocation(secureStore, token),
    secureStore.removeItem(TOKEN_KEY),
    removePersistedQueries(),
    clearAccountStores(),
  ]);
  revokeQueuedTokens(secureStore);
}
