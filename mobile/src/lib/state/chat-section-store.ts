import { create } from "zustand";

type ChatSection = "team" | "direct";

/** The selected half of the Chat tab. */
export const useChatSectionStore = create<{ section: ChatSection }>(() => ({ section: "team" }));

export function selectChatSection(section: ChatSection): void {
  useChatSectionStore.setState({ section });
}
