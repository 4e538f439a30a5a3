import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { queryClient } from "@/lib/queries/query-client";
import { registerSignOutCleanup } from "@/lib/state/session-store";
import { serializeBoundedCache } from "./cache-snapshot";

/** Increment when a persisted query's key or data changes shape; older caches are then refetched. */
const CACHE_FORMAT_VERSION = 1;
const WRITE_THROTTLE_MS = 500;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "rotapin.cache",
  throttleTime: WRITE_THROTTLE_MS,
  serialize: serializeBoundedCache,
});

function getPersistOptions(userId: string) {
  return { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${userId}` };
}

/** Loads the user's cached queries, however old, and marks them for refetching. */
export async function restoreQueryCache(userId: string): Promise<void> {
  // The library deletes an unreadable cache before it rejects, and the server has the same data.
  await persistQueryClientRestore({ ...getPersistOptions(userId), maxAge: Infinity }).catch(
    () => undefined,
  );
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Writes the cache to storage after each change. Returns the unsubscribe function. */
export function persistQueryCache(userId: string): () => void {
  return persistQueryClientSubscribe({
    ...getPersistOptions(userId),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
    },
  });
}

registerSignOutCleanup(() => {
  queryClient.clear();
  return persister.removeClient();
});
