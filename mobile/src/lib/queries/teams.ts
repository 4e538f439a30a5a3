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

export const teamsOptions = queryOptions({
  queryKey: TEAMS_KEY,
  queryFn: () => api.get("/teams", z.array(teamSchema)),
  meta: { isPersisted: true },
});

/** The user's teams. The query is idle while signed out. */
export function useTeams() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ ...teamsOptions, enabled: isSignedIn });
}

export function getCachedTeams(): Team[] {
  return queryClient.getQueryData(teamsOptions.queryKey) ?? [];
}

export function findCachedTeam(teamId: string | null): Team | undefined {
  return getCachedTeams().find(({ id }) => id === teamId);
}

/** Waits for the team list if it is being fetched or is invalidated. Rejects if that fetch fails. */
export async function ensureCurrentTeams(): Promise<void> {
  await queryClient.refetchQueries(
    {
      queryKey: TEAMS_KEY,
      predicate: ({ state }) => state.isInvalidated || state.fetchStatus === "fetching",
    },
    { cancelRefetch: false },
  );
  // `throwOnError` would also reject when the fetch is cancelled for a newer one.
  const error = queryClient.getQueryState(TEAMS_KEY)?.error;
  if (error) throw error;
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
