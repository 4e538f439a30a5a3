import type { Conversation } from "@rotapin/core/schemas/chat";
import { useConversations } from "@/lib/queries/chat";
import { useRealtimeStore } from "@/lib/state/realtime-store";

/** Unread messages in the current team's conversations, except the one on screen. */
export function useChatBadgeCount(kind?: Conversation["kind"]): number {
  const visibleConversationId = useRealtimeStore((state) => state.visibleConversationId);
  return (useConversations().data ?? [])
    .filter((conversation) => conversation.id !== visibleConversationId)
    .filter((conversation) => !kind || conversation.kind === kind)
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
}
