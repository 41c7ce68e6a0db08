import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { io } from "socket.io-client";
import { App } from "@/app/App";
import { clearAccountStores } from "@/contexts/accountStores";
import { useSessionStore } from "@/contexts/sessionStore";
import { setApiCredentials } from "@/services/api";
import { clearDestination } from "@/services/navigation";
import { translator } from "@/services/translator";
import { createFakeApi } from "../fake-api/create-fake-api.js";
import { getAccessToken } from "../fake-api/records.js";
import { connectFakeApi } from "../fake-api/transport.js";
import { createTestServices } from "./test-services.js";

const linkListeners = new Set();
let currentApi;

Linking.addEventListener.mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

afterEach(() => {
  expect(currentApi?.handlerErrors.splice(0) ?? []).toEqual([]);
});

/** Discards what a process loses when it exits, and keeps what is in storage. */
async function resetProcessState() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSessionStore.setState(useSessionStore.getInitialState());
  await clearAccountStores();
  await AsyncStorage.multiSet(storedEntries);
  setApiCredentials(null);
  clearDestination();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await translator.changeLanguage("en");
}

async function launchApp(services, link) {
  Linking.getInitialURL.mockResolvedValue(link ? `aflos://${link}` : null);
  await renderAsync(<App services={services} />);
}

/**
 * Starts the whole app on `api`, at `link`, with `services` replacing stand-ins. It is signed in as
 * the API's first account unless `isSignedIn` is false. `restartApp(link)` is a cold start.
 */
export async function renderApp({
  api = createFakeApi(),
  link,
  isSignedIn = true,
  services: overrides,
} = {}) {
  const services = { ...createTestServices(), ...overrides };
  currentApi = api;
  connectFakeApi(api);
  await resetProcessState();
  if (isSignedIn) {
    const [user] = api.state.accounts;
    useSessionStore.setState({ user, activeRole: user.roles[0], language: user.language });
    await services.secureStore.setItem("aflos.token", getAccessToken(user));
  }
  await launchApp(services, link);

  async function restartApp(newLink) {
    await screen.unmountAsync();
    await resetProcessState();
    await launchApp(services, newLink);
  }
  return { api, services, restartApp };
}

/** Opens a link while the app is running. */
export function openLink(link) {
  return act(async () => linkListeners.forEach((listener) => listener({ url: `aflos://${link}` })));
}

export function emitLiveEvent(event, payload) {
  return act(async () => io.mock.results.at(-1).value.emit(event, payload));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
