import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

/** False while the device has no network or the server does not respond. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
