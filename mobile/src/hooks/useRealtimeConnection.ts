import { useEffect, useMemo } from "react";
import { Platform } from "react-native";
import { startMessageNotifications } from "@/lib/chat/message-notifications";
import { restoreOutbox } from "@/lib/chat/outbox";
import { createSessionClient } from "@/lib/realtime/session-client";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { useSessionStore } from "@/lib/state/session-store";
import { useAppState } from "./useAppState";
import { useCurrentUser } from "./useCurrentUser";
import { useIsOnline } from "./useIsOnline";

/** Keeps the socket open while a user is signed in, with or without a current team. */
export function useRealtimeConnection(): void {
  const userId = useCurrentUser().id;
  const token = useSessionStore((state) => state.session?.token);
  const client = useMemo(
    () => (token ? createSessionClient(userId, token) : null),
    [userId, token],
  );
  // A phone suspends timers in the background, so a socket left open there would go unserviced.
  const isSuspended = useAppState() === "background" && Platform.OS !== "web";
  const isOnline = useIsOnline();

  useEffect(() => void restoreOutbox(userId), [userId]);
  useEffect(() => startMessageNotifications(userId), [userId]);

  useEffect(() => {
    if (!client || isSuspended || !isOnline) return;
    useRealtimeStore.setState({ client });
    client.start();
    return () => client.stop();
  }, [client, isSuspended, isOnline]);
}
