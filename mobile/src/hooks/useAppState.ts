import { useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** In a browser, a hidden tab is in the "background". */
export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
