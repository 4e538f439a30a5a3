import type { RequestActor } from "@rotapin/core/swaps/state-machine";
import { useCurrentTeam } from "./useCurrentTeam";
import { useCurrentUser } from "./useCurrentUser";

/** The user's id and their role in the current team, which the permission rules take. */
export function useCurrentActor(): RequestActor {
  return { userId: useCurrentUser().id, role: useCurrentTeam().role };
}
