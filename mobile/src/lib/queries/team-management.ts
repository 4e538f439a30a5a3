import {
  memberSchema,
  teamSchema,
  timeZonePreviewSchema,
  type Member,
  type MemberRole,
  type UpdateTeamInput,
} from "@rotapin/core/schemas/teams";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { getMembersKey, SHIFTS_KEY, TEAMS_KEY } from "./keys";
import { queryClient } from "./query-client";
import { applyTeamToCache } from "./teams";

const memberListSchema = z.array(memberSchema);

export async function updateTeam(teamId: string, input: UpdateTeamInput): Promise<void> {
  await applyTeamToCache(await api.patch(`/teams/${teamId}`, teamSchema, input));
}

export function useUpdateTeam() {
  const teamId = useCurrentTeam().id;
  return useMutation({
    mutationFn: (input: UpdateTeamInput) => updateTeam(teamId, input),
    // Quick successive changes are sent in order.
    scope: { id: teamId },
  });
}

export function previewTimeZone(teamId: string, timezone: string) {
  return api.get(`/teams/${teamId}/timezone-preview`, timeZonePreviewSchema, {
    params: { timezone },
  });
}

export async function regenerateJoinCode(teamId: string): Promise<void> {
  await applyTeamToCache(await api.post(`/teams/${teamId}/join-code`, teamSchema));
}

async function applyMembersToCache(teamId: string, members: Member[]): Promise<void> {
  queryClient.setQueryData(getMembersKey(teamId), members);
  void queryClient.invalidateQueries({ queryKey: getMembersKey(teamId) });
  await queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
}

export async function setMemberRole(teamId: string, userId: string, role: MemberRole) {
  const path = `/teams/${teamId}/members/${userId}`;
  await applyMembersToCache(teamId, await api.patch(path, memberListSchema, { role }));
}

export async function removeMember(teamId: string, userId: string, keepJoinCode: boolean) {
  const path = `/teams/${teamId}/members/${userId}`;
  const members = await api.delete(path, memberListSchema, { params: { keepJoinCode } });
  void queryClient.invalidateQueries({ queryKey: SHIFTS_KEY });
  void applyMembersToCache(teamId, members);
}

/** People who may not rejoin the current team. The query is idle for members. */
export function useRemovedMembers() {
  const team = useCurrentTeam();
  return useQuery({
    queryKey: [...getMembersKey(team.id), "removed"],
    queryFn: () => api.get(`/teams/${team.id}/removed-members`, memberListSchema),
    enabled: team.role === "admin",
  });
}

export async function allowRejoin(teamId: string, userId: string): Promise<void> {
  await api.delete(`/teams/${teamId}/removed-members/${userId}`, ignoredDataSchema);
  await queryClient.invalidateQueries({ queryKey: getMembersKey(teamId) });
}

export async function leaveTeam(teamId: string): Promise<void> {
  await api.post(`/teams/${teamId}/leave`, ignoredDataSchema);
  await queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
}

export async function deleteTeam(teamId: string): Promise<void> {
  await api.delete(`/teams/${teamId}`, ignoredDataSchema);
  await queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
}
