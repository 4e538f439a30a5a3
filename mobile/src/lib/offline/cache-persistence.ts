import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryCacheNotifyEvent } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedQueryClientSaveOptions,
} from "@tanstack/react-query-persist-client";
import { AppState } from "react-native";
import { queryClient } from "@/lib/queries/query-client";
import { getSession, registerSignOutCleanup } from "@/lib/state/session-store";
import { serializeBoundedCache } from "./cache-snapshot";

const CACHE_KEY = "rotapin.cache";
/** Increment when a persisted query's key or data changes shape; older caches are then refetched. */
const CACHE_FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 500;

function createPersistOptions(userId: string): PersistedQueryClientSaveOptions {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, json) {
        // A delayed write can come due after sign-out has deleted the cache.
        if (getSession()?.user.id === userId) await AsyncStorage.setItem(key, json);
      },
    },
    key: CACHE_KEY,
    serialize: serializeBoundedCache,
  });
  return {
    queryClient,
    persister,
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
    },
  };
}

/** Loads the user's cached queries, however old, and marks them for refetching. */
export async function restoreQueryCache(userId: string): Promise<void> {
  // The library deletes an unreadable cache before it rejects, and the server has the same data.
  await persistQueryClientRestore({ ...createPersistOptions(userId), maxAge: Infinity }).catch(
    () => undefined,
  );
  await queryClient.invalidateQueries({ refetchType: "none" });
}

export function saveQueryCache(userId: string): Promise<void> {
  return persistQueryClientSave(createPersistOptions(userId));
}

function changesStoredData(event: QueryCacheNotifyEvent): boolean {
  if (!event.query.meta?.isPersisted) return false;
  if (event.type !== "updated") return event.type === "removed";
  return event.action.type === "success" || event.action.type === "setState";
}

/** Writes the cache to storage after its data changes. Returns the unsubscribe function. */
export function persistQueryCache(userId: string): () => void {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  // The library's own subscription writes at once, which delays the render of the new data.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (!changesStoredData(event)) return;
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      void saveQueryCache(userId);
    }, WRITE_DELAY_MS);
  });
  // Timers stop in the background, and the system may kill the app before a delayed write runs.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "background") void saveQueryCache(userId);
  });
  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
    appStateSubscription.remove();
  };
}

registerSignOutCleanup(() => {
  queryClient.clear();
  return AsyncStorage.removeItem(CACHE_KEY);
});
