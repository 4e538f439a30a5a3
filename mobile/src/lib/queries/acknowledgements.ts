import {
  acknowledgementSchema,
  nudgeSchema,
  unconfirmedMemberSchema,
} from "@rotapin/core/schemas/acknowledgements";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { useMutation, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { refreshConfirmedAlerts } from "./alerts";
import { getTeamKey } from "./keys";
import { queryClient } from "./query-client";

const RESOURCE = "acknowledgements";

function invalidateAcknowledgements(teamId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getTeamKey(teamId, RESOURCE) });
}

/** Newest change first. */
export function useShiftAcknowledgements(shift: Shift) {
  return useQuery({
    queryKey: getTeamKey(shift.teamId, RESOURCE, shift.id),
    queryFn: () => api.get(`/shifts/${shift.id}/acknowledgements`, z.array(acknowledgementSchema)),
    meta: { isPersisted: true },
  });
}

export function useAcknowledgeChanges(teamId: string) {
  return useMutation({
    mutationFn: (changeIds: string[]) =>
      api.post(`/teams/${teamId}/acknowledgements`, ignoredDataSchema, { changeIds }),
    onSuccess: (_data, changeIds) =>
      Promise.all([invalidateAcknowledgements(teamId), refreshConfirmedAlerts(changeIds)]),
  });
}

/** For admins of the current team. */
export function useUnconfirmedMembers() {
  const { id } = useCurrentTeam();
  return useQuery({
    queryKey: getTeamKey(id, RESOURCE, "unconfirmed"),
    queryFn: () => api.get(`/teams/${id}/unconfirmed-changes`, z.array(unconfirmedMemberSchema)),
  });
}

export function useNudgeMembers() {
  const { id } = useCurrentTeam();
  return useMutation({
    mutationFn: (userIds: string[]) => api.post(`/teams/${id}/nudges`, nudgeSchema, { userIds }),
    onSettled: () => invalidateAcknowledgements(id),
  });
}
