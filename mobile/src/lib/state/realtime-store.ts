import { create } from "zustand";
import type { ConnectionStatus, RealtimeClient } from "@/lib/realtime/client";

interface RealtimeState {
  client: RealtimeClient | null;
  status: ConnectionStatus;
  /** The conversation on the focused screen of a foreground app. */
  visibleConversationId: string | null;
}

export const useRealtimeStore = create<RealtimeState>(() => ({
  client: null,
  status: "connecting",
  visibleConversationId: null,
}));
