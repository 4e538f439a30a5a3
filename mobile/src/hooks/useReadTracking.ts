import { useIsFocused } from "@react-navigation/native";
import type { Conversation } from "@rotapin/core/schemas/chat";
import { useEffect } from "react";
import { markConversationRead } from "@/lib/queries/chat";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { useAppState } from "./useAppState";

// In a busy conversation, one request for each message and reader would outweigh the messages.
const MARK_READ_INTERVAL_MS = 3000;

/** Marks the conversation as visible, and its messages as read, while the user can see it. */
export function useReadTracking({ id, teamId }: Conversation, isLoaded: boolean): void {
  const isFocused = useIsFocused();
  const isAppActive = useAppState() === "active";
  const isVisible = isLoaded && isFocused && isAppActive;

  useEffect(() => {
    if (!isVisible) return;
    const markRead = () => markConversationRead(teamId, id);
    useRealtimeStore.setState({ visibleConversationId: id });
    markRead();
    const timer = setInterval(markRead, MARK_READ_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      markRead();
      if (useRealtimeStore.getState().visibleConversationId !== id) return;
      useRealtimeStore.setState({ visibleConversationId: null });
    };
  }, [isVisible, teamId, id]);
}
