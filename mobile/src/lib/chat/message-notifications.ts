import type { Message } from "@rotapin/core/schemas/chat";
import { joinDetails } from "@/lib/format";
import { findCachedConversation } from "@/lib/queries/chat-cache";
import { preferencesOptions } from "@/lib/queries/preferences";
import { queryClient } from "@/lib/queries/query-client";
import { findCachedTeam } from "@/lib/queries/teams";
import { subscribeToTeamEvents } from "@/lib/realtime/team-events";
import { getServices } from "@/lib/services";
import { useRealtimeStore } from "@/lib/state/realtime-store";
import { formatMessagePreview } from "./message-preview";

async function showMessageNotification(userId: string, teamId: string, message: Message) {
  const { notifier } = getServices();
  const { notifyChat } = await queryClient.ensureQueryData(preferencesOptions);
  if (!notifyChat || (await notifier.getPermission()) !== "granted") return;

  const { id, conversationId, authorName } = message;
  const isDirect = findCachedConversation(queryClient, teamId, conversationId)?.kind === "direct";
  await notifier.alert(userId, {
    id,
    kind: "message",
    title: joinDetails(authorName, !isDirect && findCachedTeam(teamId)?.name),
    body: formatMessagePreview(message),
    teamId,
    target: { screen: "conversation", conversationId },
  });
}

/**
 * Notifies the user of messages outside the visible conversation. Replayed messages only count as
 * unread, so that opening the app does not set off a burst. Returns the function that stops it.
 */
export function startMessageNotifications(userId: string): () => void {
  return subscribeToTeamEvents((event, { isReplayed }) => {
    if (event.type !== "message" || isReplayed || event.authorId === userId) return;
    if (event.conversationId === useRealtimeStore.getState().visibleConversationId) return;
    // If the notification fails, the unread count still shows the message.
    showMessageNotification(userId, event.teamId, event).catch(() => undefined);
  });
}
