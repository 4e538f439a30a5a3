import AsyncStorage from "@react-native-async-storage/async-storage";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";
import { queryClient } from "@/lib/queries/query-client";
import { getServices } from "@/lib/services";
import type { NotifierPermission } from "./notifier";

const HAS_PROMPTED_KEY = "rotapin.hasPromptedForNotifications";

// Always stale, so it is read again when the user returns from the system's settings.
const permissionOptions = queryOptions({
  queryKey: ["notificationPermission"],
  queryFn: () => getServices().notifier.getPermission(),
  staleTime: 0,
});

export function useNotificationPermission(): NotifierPermission | undefined {
  return useQuery(permissionOptions).data;
}

export async function requestNotificationPermission(): Promise<void> {
  const permission = await getServices().notifier.requestPermission();
  queryClient.setQueryData(permissionOptions.queryKey, permission);
}

/** Shows the system prompt once per installation. Browsers allow it only in response to a click. */
export async function promptForPermissionOnce(): Promise<void> {
  if (Platform.OS === "web" || AppState.currentState !== "active") return;
  if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return;
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, "true");
  await requestNotificationPermission();
}
