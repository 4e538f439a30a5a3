import type { ReactNode } from "react";
import { CurrentTeamContext } from "@/hooks/useCurrentTeam";
import { useTeams } from "@/lib/queries/teams";

interface TeamScopeProps {
  teamId: string;
  /** Rendered instead of the children when the user's team list lacks `teamId`. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Makes `teamId` the current team of its children, so that they use that team's zone and role. */
export function TeamScope({ teamId, fallback = null, children }: TeamScopeProps) {
  const team = useTeams().data?.find(({ id }) => id === teamId);
  return team ? <CurrentTeamContext value={team}>{children}</CurrentTeamContext> : fallback;
}
