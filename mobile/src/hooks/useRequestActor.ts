import type { RequestActor } from "@rotapin/core/swaps/state-machine";
import { useCurrentTeam } from "./useCurrentTeam";
import { useCurrentUser } from "./useCurrentUser";

/** The current user, as the request state machine identifies them. */
export function useRequestActor(): RequestActor {
  return { userId: useCurrentUser().id, role: useCurrentTeam().role };
}
