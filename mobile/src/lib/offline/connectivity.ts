import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { api, ignoredDataSchema } from "@/lib/api/client";

const PROBE_INTERVAL_MS = 4_000;

/** The API client reports each request's outcome to `onlineManager`, so the result is unused. */
function probeServer(): void {
  if (onlineManager.isOnline()) return;
  api.get("/health", ignoredDataSchema).catch(() => undefined);
}

/**
 * Keeps TanStack Query's online and focus state current, where online means that the server
 * responds. Returns the function that stops monitoring.
 */
export function monitorConnectivity(): () => void {
  // NetInfo's own reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServer();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") probeServer();
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
