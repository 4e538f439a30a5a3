import type { TimeOffAction } from "@rotapin/core/planning/time-off";
import {
  timeOffSchema,
  type CreateTimeOffInput,
  type TimeOffFilter,
} from "@rotapin/core/schemas/planning";
import { addDays } from "@rotapin/core/time/calendar";
import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api } from "@/lib/api/client";
import { getTeamKey } from "./keys";
import { queryClient } from "./query-client";

function getTimeOffOptions(teamId: string, filter: TimeOffFilter) {
  return queryOptions({
    queryKey: getTeamKey(teamId, "timeOff", filter),
    queryFn: () => api.get(`/teams/${teamId}/time-off`, z.array(timeOffSchema), { params: filter }),
    meta: { isPersisted: true },
  });
}

/** Includes the day after the week, into which an overnight shift can run. */
export function getWeekTimeOffOptions(teamId: string, weekStart: string) {
  return getTimeOffOptions(teamId, { startDate: weekStart, endDate: addDays(weekStart, 7) });
}

/** The current team's time off that the user may see and that ends on `startDate` or later. */
export function useTimeOff(startDate: string) {
  return useQuery(getTimeOffOptions(useCurrentTeam().id, { startDate }));
}

export function useWeekTimeOff(weekStart: string) {
  return useQuery(getWeekTimeOffOptions(useCurrentTeam().id, weekStart));
}

function refreshTimeOff(teamId: string) {
  return queryClient.invalidateQueries({ queryKey: getTeamKey(teamId, "timeOff") });
}

export function useCreateTimeOff() {
  const teamId = useCurrentTeam().id;
  return useMutation({
    mutationFn: (input: CreateTimeOffInput) =>
      api.post(`/teams/${teamId}/time-off`, timeOffSchema, input),
    onSuccess: () => refreshTimeOff(teamId),
    meta: { isErrorShownInline: true },
  });
}

export function useTimeOffAction() {
  const teamId = useCurrentTeam().id;
  return useMutation({
    mutationFn: ({ id, action }: { id: string; action: TimeOffAction }) =>
      api.post(`/time-off/${id}/${action}`, timeOffSchema),
    // A conflict means that someone else decided first, so the list is stale then too.
    onSettled: () => refreshTimeOff(teamId),
  });
}
