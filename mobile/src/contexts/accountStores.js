import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useSessionStore } from "./sessionStore";

const KEY_PREFIX = "aflos.account.";
const stores = [];

function getStorageKey(name) {
  return `${KEY_PREFIX}${useSessionStore.getState().user?.id}.${name}`;
}

const accountStorage = createJSONStorage(() => ({
  getItem: (name) => AsyncStorage.getItem(getStorageKey(name)),
  removeItem: (name) => AsyncStorage.removeItem(getStorageKey(name)),
  async setItem(name, value) {
    if (useSessionStore.getState().user) await AsyncStorage.setItem(getStorageKey(name), value);
  },
}));

/**
 * Creates a persisted zustand store that belongs to the signed-in account. It is loaded before any
 * screen shows, cleared at sign-out, and kept after a 401 for that same account only.
 */
export function createAccountStore(name, initializer, persistOptions) {
  const store = create(
    persist(initializer, { name, storage: accountStorage, skipHydration: true, ...persistOptions }),
  );
  stores.push(store);
  return store;
}

export async function loadAccountStores() {
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}

export async function clearAccountStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => AsyncStorage.removeItem(key)));
}
