import type { ServerFrame } from "@rotapin/core/schemas/frames";
import { removeFromOutbox, resendUnconfirmedMessages, setFailureReason } from "@/lib/chat/outbox";
import { queryClient } from "@/lib/queries/query-client";
import { refreshQueries } from "@/lib/queries/query-updates";
import { getServices } from "@/lib/services";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { endSession } from "@/lib/state/session-store";
import { applyTeamEvent } from "./apply-event";
import { RealtimeClient } from "./client";
import { publishTeamEvent } from "./team-events";

/** Creates the client that feeds the query cache, the outbox and the event listeners. */
export function createSessionClient(userId: string, token: string): RealtimeClient {
  const { apiUrl, openSocket } = getServices();

  function handleFrame(frame: ServerFrame) {
    if (frame.type === "duplicate") {
      removeFromOutbox(frame.messageId);
    } else if (frame.type === "error" && frame.messageId) {
      setFailureReason(frame.messageId, frame.message);
    } else if ("teamId" in frame) {
      applyTeamEvent(queryClient, frame, userId);
      if (frame.type === "message") removeFromOutbox(frame.id);
      publishTeamEvent(frame, { isReplayed: client.isReplayed(frame) });
    }
  }

  const client = new RealtimeClient({
    openSocket: (path, handlers) =>
      openSocket(apiUrl.replace(/^http/, "ws") + path, token, handlers),
    onFrame: handleFrame,
    onTeamsChange: () => refreshQueries(queryClient),
    onStatusChange: (status) => {
      useRealtimeStore.setState({ status });
      if (status === "connected") resendUnconfirmedMessages();
    },
    onUnauthorized: () => void endSession(),
  });
  return client;
}
