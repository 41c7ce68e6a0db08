import { SECOND_MS } from "@aflos/rules/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { SERVER_URL } from "@/services/serverUrl";
import { createUniqueId } from "@/utils/createUniqueId";

const POLL_INTERVAL_MS = SECOND_MS;

/** What a phone's system would hold. `prompt` is `{ kind, answer }` while one is on screen. */
export const useDevPushStore = create(
  persist(
    () => ({
      token: `dev-${createUniqueId()}`,
      permission: "undetermined",
      banners: [],
      tappedData: null,
      prompt: null,
    }),
    {
      name: "aflos.devPush",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ prompt, ...persisted }) => persisted,
      skipHydration: true,
    },
  ),
);

const { getState, setState, subscribe } = useDevPushStore;
const hydration = Promise.resolve(useDevPushStore.persist.rehydrate());

async function getPermission() {
  await hydration;
  return getState().permission;
}

async function showPrompt(kind) {
  const permission = await new Promise((answer) => setState({ prompt: { kind, answer } }));
  setState({ permission, prompt: null });
}

async function fetchPushes() {
  const { token, permission } = getState();
  if (permission !== "granted") return;
  const pushes = await (await fetch(`${SERVER_URL}/dev/pushes/${token}`)).json();
  if (pushes.length > 0) setState(({ banners }) => ({ banners: [...banners, ...pushes] }));
}

/** Polls the dev server's push inbox. Returns a function that stops it. */
export function startPollingPushes() {
  const timer = setInterval(() => Promise.allSettled([fetchPushes()]), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function dismissBanner(banner) {
  setState(({ banners }) => ({ banners: banners.filter((other) => other !== banner) }));
}

export function tapBanner(banner) {
  dismissBanner(banner);
  setState({ tappedData: banner.data });
}

/** The PushChannel of the dev entries. PushOverlay draws its prompts and banners. */
export const devPushChannel = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === "undetermined") await showPrompt("permission");
    return getPermission();
  },

  getToken: async () => ({ token: getState().token, platform: "android" }),
  onTokenChange: () => () => {},

  onReceive(handler) {
    function reportTap({ tappedData }) {
      if (!tappedData) return;
      setState({ tappedData: null });
      handler(tappedData);
    }
    reportTap(getState());
    return subscribe(reportTap);
  },

  async openSettings() {
    // On a phone, the app is in the background while the system settings are open.
    focusManager.setFocused(false);
    await showPrompt("settings");
    focusManager.setFocused(undefined);
  },

  unregister: async () => setState({ banners: [] }),
};
