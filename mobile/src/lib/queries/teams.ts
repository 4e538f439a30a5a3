import {
  memberSchema,
  teamSchema,
  type CreateTeamInput,
  type Member,
  type Team,
} from "@rotapin/core/schemas/teams";
import { queryOptions, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api } from "@/lib/api/client";
import { useSessionStore } from "@/lib/state/session-store";
import { getMembersKey, SHIFT_LISTS_KEY, TEAMS_KEY } from "./keys";
import { queryClient } from "./query-client";

/** The user's teams. The query is idle while signed out. */
export function useTeams() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({
    queryKey: TEAMS_KEY,
    queryFn: () => api.get("/teams", z.array(teamSchema)),
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
}

/** Adds `team` to the cached team list, or replaces its entry. */
export async function applyTeamToCache(team: Team): Promise<void> {
  // A list response in flight may predate the change.
  await queryClient.cancelQueries({ queryKey: TEAMS_KEY });
  queryClient.setQueryData<Team[]>(TEAMS_KEY, (teams = []) =>
    teams.some(({ id }) => id === team.id)
      ? teams.map((cached) => (cached.id === team.id ? team : cached))
      : [...teams, team],
  );
  void queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
}

export async function createTeam(input: CreateTeamInput): Promise<Team> {
  const team = await api.post("/teams", teamSchema, input);
  await applyTeamToCache(team);
  return team;
}

export async function joinTeam(code: string): Promise<Team> {
  const team = await api.post("/teams/join", teamSchema, { code });
  await applyTeamToCache(team);
  void queryClient.invalidateQueries({ queryKey: SHIFT_LISTS_KEY });
  return team;
}

export function getMembersOptions(teamId: string) {
  return queryOptions({
    queryKey: getMembersKey(teamId),
    queryFn: () => api.get(`/teams/${teamId}/members`, z.array(memberSchema)),
    meta: { isPersisted: true },
  });
}

const selectActiveMembers = (members: Member[]) =>
  members.filter((member) => member.status === "active");

/** The current team's active members. */
export function useMembers() {
  return useQuery({ ...getMembersOptions(useCurrentTeam().id), select: selectActiveMembers });
}
