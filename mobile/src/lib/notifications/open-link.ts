import { openConversation } from "@/lib/chat/open-conversation";
import { markAlerts } from "@/lib/queries/alerts";
import { queryClient } from "@/lib/queries/query-client";
import { findCachedTeam, teamsOptions } from "@/lib/queries/teams";
import { selectTeam } from "@/lib/state/team-store";
import { showToast } from "@/lib/state/toast-store";
import { navigateWhenReady, openSchedule, openSwaps } from "@/navigation/actions";
import type { NotificationLink } from "./notifier";

function openTarget(teamId: string, target: NotificationLink["target"]) {
  switch (target.screen) {
    case "shift":
      return navigateWhenReady("ShiftDetail", { shiftId: target.shiftId });
    case "schedule":
      return openSchedule(target.date);
    case "swaps":
      return openSwaps({ tab: target.tab });
    case "timeOff":
      return navigateWhenReady("TimeOff", undefined);
    case "messageReports":
      return navigateWhenReady("MessageReports", undefined);
    case "conversation":
      return openConversation(teamId, target.conversationId);
  }
}

/** Switches to the link's team and opens its target, as soon as navigation is ready. */
export async function openNotificationLink({ teamId, target, alertId }: NotificationLink) {
  if (alertId) void markAlerts("read", [alertId]);
  // The cached list lacks a team that was joined on another device.
  if (!findCachedTeam(teamId)) await queryClient.prefetchQuery({ ...teamsOptions, staleTime: 0 });
  if (!findCachedTeam(teamId)) return showToast("Couldn't open this team", "error");
  selectTeam(teamId);
  await openTarget(teamId, target);
}
