import { MAX_SHIFT_HOURS } from "@rotapin/core/limits";
import { shiftChangeSchema, shiftSchema, type Shift } from "@rotapin/core/schemas/shifts";
import type { Team } from "@rotapin/core/schemas/teams";
import { addDays, getWeekStart } from "@rotapin/core/time/calendar";
import { DAY_MS, HOUR_MS, type Interval } from "@rotapin/core/time/intervals";
import { getDaysInterval } from "@rotapin/core/time/zones";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import * as z from "zod";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { api } from "@/lib/api/client";
import { usePendingEdits, usePendingShifts } from "@/lib/offline/shift-edits";
import {
  getRoleLabelsKey,
  getShiftChangesKey,
  getShiftKey,
  getShiftListKey,
  type ShiftFilter,
} from "./keys";
import { findListedShift, replaceShifts, selectNewestShifts } from "./shift-cache";
import { ensureCurrentTeams } from "./teams";

const UPCOMING_DAY_COUNT = 90;

const shiftListSchema = z.array(shiftSchema);

function getUpcomingInterval(): Interval {
  const now = Date.now();
  return {
    start: new Date(now).toISOString(),
    end: new Date(now + UPCOMING_DAY_COUNT * DAY_MS).toISOString(),
  };
}

/** A time zone change moves shifts, so new shifts must not be shown with an outdated team list. */
async function fetchShiftData<Data>(url: string, schema: z.ZodType<Data>, params?: object) {
  const data = await api.get(url, schema, { params });
  await ensureCurrentTeams();
  return data;
}

/** Without `filter.teamId` it reads the user's own shifts; without an interval, upcoming ones. */
export function getShiftListOptions(filter: ShiftFilter) {
  return queryOptions({
    queryKey: getShiftListKey(filter),
    queryFn: () => {
      const { start, end } = filter.interval ?? getUpcomingInterval();
      const url = filter.teamId ? `/teams/${filter.teamId}/shifts` : "/me/shifts";
      return fetchShiftData(url, shiftListSchema, { from: start, to: end });
    },
    meta: { isPersisted: true },
  });
}

/**
 * A list of shifts sorted by start, with the user's unsent edits applied. An edit of an outdated
 * version is not applied: the server will refuse it, and it would hide the shift's current times.
 */
function useShiftList(filter: ShiftFilter) {
  const queryClient = useQueryClient();
  const { data, error, dataUpdatedAt, isFetching, refetch } = useQuery(getShiftListOptions(filter));
  const pendingShifts = usePendingShifts();
  const { teamId, assigneeId } = filter;
  const { start, end } = filter.interval ?? {};
  const shifts = useMemo(() => {
    const interval = start && end ? { start, end } : undefined;
    const editedShifts = selectNewestShifts(queryClient, pendingShifts);
    return data && replaceShifts(data, editedShifts, { teamId, assigneeId, interval });
  }, [queryClient, data, pendingShifts, teamId, assigneeId, start, end]);
  return { data: shifts, error, dataUpdatedAt, isFetching, refetch };
}

/** The current team's shifts that overlap `interval`. */
export function useTeamShifts(interval: Interval) {
  return useShiftList({ teamId: useCurrentTeam().id, interval });
}

/** Extends past the week's end, so that it includes the co-workers of its last overnight shift. */
export function getWeekFilter(team: Pick<Team, "id" | "timezone">, weekStart: string): ShiftFilter {
  const week = getDaysInterval(weekStart, 7, team.timezone);
  const end = new Date(Date.parse(week.end) + MAX_SHIFT_HOURS * HOUR_MS).toISOString();
  return { teamId: team.id, interval: { start: week.start, end } };
}

/** This week and next week, which stay cached whichever week is on screen. */
export function listOfflineWeekFilters(team: Team, today: string): ShiftFilter[] {
  const weekStart = getWeekStart(today, team.weekStartsOn);
  return [getWeekFilter(team, weekStart), getWeekFilter(team, addDays(weekStart, 7))];
}

/** The current team's shifts that overlap the week or the 24 hours after it. */
export function useWeekShifts(weekStart: string) {
  const { id, timezone } = useCurrentTeam();
  return useShiftList(
    useMemo(() => getWeekFilter({ id, timezone }, weekStart), [id, timezone, weekStart]),
  );
}

/** The user's shifts in all teams that overlap `interval`, by default the next 90 days. */
export function useMyShifts(interval?: Interval) {
  return useShiftList({ assigneeId: useCurrentUser().id, interval });
}

/** One shift of any of the user's teams, deleted or not, with the user's unsent edits applied. */
export function useShift(shiftId: string | undefined) {
  const queryClient = useQueryClient();
  const edits = usePendingEdits().filter((edit) => edit.shift.id === shiftId);
  const id = shiftId ?? "";
  const listed = findListedShift(queryClient, id);
  const { data, error, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: getShiftKey(id),
    queryFn: () => fetchShiftData(`/shifts/${encodeURIComponent(id)}`, shiftSchema),
    enabled: id !== "" && !edits.some((edit) => edit.kind === "create"),
    meta: { isPersisted: true },
  });
  // Offline, a list may have been fetched more recently than this query.
  const isListNewer = listed && listed.shift.version >= (data?.version ?? 0);
  const storedShift = isListNewer ? listed.shift : data;
  const editedShift = edits.at(-1)?.shift;
  const isEditCurrent = editedShift && editedShift.version >= (storedShift?.version ?? 0);
  return {
    data: isEditCurrent ? editedShift : storedShift,
    dataUpdatedAt: Math.max(dataUpdatedAt, isListNewer ? listed.updatedAt : 0),
    error,
    isFetching,
    refetch,
  };
}

export function useShiftChanges(shift: Pick<Shift, "id" | "teamId">) {
  const isUnsent = usePendingEdits().some(
    (edit) => edit.kind === "create" && edit.shift.id === shift.id,
  );
  return useQuery({
    queryKey: getShiftChangesKey(shift.teamId, shift.id),
    queryFn: () => api.get(`/shifts/${shift.id}/changes`, z.array(shiftChangeSchema)),
    enabled: !isUnsent,
    meta: { isPersisted: true },
  });
}

/** The role labels that the current team has used. */
export function useRoleLabels() {
  const team = useCurrentTeam();
  return useQuery({
    queryKey: getRoleLabelsKey(team.id),
    queryFn: () => api.get(`/teams/${team.id}/role-labels`, z.array(z.string())),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}
