import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import Constants from "expo-constants";
import { MAX_CACHE_AGE_MS } from "./queryClient";

const STORAGE_KEY = "aflos.queries";
const MAX_PAGES_PER_LIST = 3;
// Android cannot read back an AsyncStorage value of over 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTERS = 600_000;

function isList(query) {
  return Array.isArray(query.state.data?.pages);
}

function keepFirstPages(query) {
  if (!isList(query)) return query;
  const pages = query.state.data.pages.slice(0, MAX_PAGES_PER_LIST);
  const pageParams = query.state.data.pageParams.slice(0, MAX_PAGES_PER_LIST);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

function compareByPriority(first, second) {
  return isList(second) - isList(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps what fits in MAX_CHARACTERS: lists before single records, and the newest first. */
export function serializeQueryCache(cache) {
  const queries = [];
  let characterCount = 0;
  for (const query of cache.clientState.queries.map(keepFirstPages).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CHARACTERS) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** A query opts out of persistence with `meta: { persist: false }`. */
export function createPersistOptions({ userId, isSignedIn }) {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, so one can come after sign-out has removed the cache.
    setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeQueryCache,
    }),
    buster: `${Constants.expoConfig?.version}:${userId}`,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}

export function removePersistedQueries() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
