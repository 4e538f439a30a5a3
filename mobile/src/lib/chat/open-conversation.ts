import { getConversationsOptions } from "@/lib/queries/chat";
import { findCachedConversation } from "@/lib/queries/chat-cache";
import { queryClient } from "@/lib/queries/query-client";
import { selectChatSection } from "@/lib/state/chat-section-store";
import { navigateWhenReady, openChat } from "@/navigation/actions";

/** Opens a conversation of the selected team from outside React, such as from a notification. */
export async function openConversation(teamId: string, conversationId: string): Promise<void> {
  const findConversation = () => findCachedConversation(queryClient, teamId, conversationId);
  if (!findConversation()) {
    await queryClient.prefetchQuery({ ...getConversationsOptions(teamId), staleTime: 0 });
  }
  const peer = findConversation()?.peer;
  if (peer) return navigateWhenReady("DirectChat", { userId: peer.userId });
  selectChatSection("team");
  openChat();
}
