import { create } from "zustand";
import { getConversationsOptions } from "@/lib/queries/chat";
import { findCachedConversation } from "@/lib/queries/chat-cache";
import { queryClient } from "@/lib/queries/query-client";
import { navigateWhenReady, openChat } from "@/navigation/actions";

type ChatSection = "team" | "direct";

/** The selected half of the Chat tab. */
export const useChatSectionStore = create<{ section: ChatSection }>(() => ({ section: "team" }));

export function selectChatSection(section: ChatSection): void {
  useChatSectionStore.setState({ section });
}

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
