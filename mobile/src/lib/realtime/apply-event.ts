// Server tests run this module in Node, so it and its imports use no "@/" alias.
import { messageSchema } from "@rotapin/core/schemas/chat";
import type { EventFrame } from "@rotapin/core/schemas/frames";
import type { Team } from "@rotapin/core/schemas/teams";
import type { QueryClient } from "@tanstack/react-query";
import {
  applyDeletedMessage,
  applyNewMessage,
  applyReadPosition,
  MESSAGES_RESOURCE,
} from "../queries/chat-cache";
import { SHIFTS_KEY, TEAMS_KEY } from "../queries/keys";
import { patchQuery, refreshQueries } from "../queries/query-updates";
import { applyShiftsToCache } from "../queries/shift-cache";

const [SHIFTS_RESOURCE] = SHIFTS_KEY;
const SHIFT_DERIVED_RESOURCES = ["reminders", "acknowledgements", "swaps"];

/** Applied at once, because the shifts that the change moved arrive before a refetch returns. */
function applyTimeZone(queryClient: QueryClient, event: EventFrame, timezone: string): void {
  const isOutdated = (team: Team) =>
    team.id === event.teamId && team.eventSequence < event.sequence;
  patchQuery<Team[]>(queryClient, TEAMS_KEY, (teams) =>
    teams.map((team) => (isOutdated(team) ? { ...team, timezone } : team)),
  );
}

/** Brings the query cache up to date with one team event. */
export function applyTeamEvent(queryClient: QueryClient, event: EventFrame, viewerId: string) {
  const refreshResources = (...resources: string[]) =>
    refreshQueries(queryClient, (resource) => resources.includes(resource));

  if (event.type === "team.changed" && event.timezone) {
    applyTimeZone(queryClient, event, event.timezone);
  }

  switch (event.type) {
    case "message":
      return applyNewMessage(queryClient, event.teamId, messageSchema.parse(event), viewerId);
    case "message.deleted":
      return applyDeletedMessage(queryClient, event.teamId, event.message);
    case "conversation.read":
      return applyReadPosition(queryClient, event);
    case "shifts.changed":
      applyShiftsToCache(queryClient, event.shifts);
      return refreshResources(...SHIFT_DERIVED_RESOURCES);
    case "shifts.invalidated":
      return refreshResources(SHIFTS_RESOURCE, "shiftChanges", ...SHIFT_DERIVED_RESOURCES);
    case "preferences.changed":
      return refreshResources("preferences", "reminders");
    case "team.changed":
    case "members.changed":
      // Settings and roles affect most responses. Shifts and messages have events of their own.
      return refreshQueries(
        queryClient,
        (resource) => resource !== SHIFTS_RESOURCE && resource !== MESSAGES_RESOURCE,
      );
    case "member.renamed":
    case "team.invalidated":
      return refreshQueries(queryClient);
    default:
      // Every other event is named after the resource that changed, such as "swaps.changed".
      return refreshResources(event.type.replace(/\.changed$/, ""));
  }
}
