import type { Team } from "@rotapin/core/schemas/teams";
import { createContext, useContext } from "react";

/** Null while the user is signed out or has not selected a team. */
export const CurrentTeamContext = createContext<Team | null>(null);

export function useCurrentTeam(): Team {
  const team = useContext(CurrentTeamContext);
  if (!team) throw new Error("useCurrentTeam was called without a selected team");
  return team;
}
