import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist, type PersistOptions } from "zustand/middleware";

/**
 * A store that is written to AsyncStorage on each change and loaded by `persist.rehydrate()`.
 * Stored state of another `version` is discarded unless `migrate` converts it.
 */
export function createPersistedStore<State>(
  initialState: State,
  options: Pick<PersistOptions<State>, "name" | "migrate"> & { version: number },
) {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  return create<State>()(persist(() => initialState, { ...options, storage, skipHydration: true }));
}
