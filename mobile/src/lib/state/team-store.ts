import { createPersistedStore } from "./persisted-store";
import { registerSignOutCleanup } from "./session-store";

interface TeamState {
  currentTeamId: string | null;
  /** The schedule's "My shifts only" filter. */
  isMineOnly: boolean;
}

const INITIAL_STATE: TeamState = { currentTeamId: null, isMineOnly: false };

export const useTeamStore = createPersistedStore(INITIAL_STATE, {
  name: "rotapin.team",
  version: 1,
});

export function selectTeam(teamId: string | null): void {
  useTeamStore.setState({ currentTeamId: teamId });
}

export function setMineOnly(isMineOnly: boolean): void {
  useTeamStore.setState({ isMineOnly });
}

registerSignOutCleanup(() => useTeamStore.setState(INITIAL_STATE));
