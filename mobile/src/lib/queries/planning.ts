import {
  copySummarySchema,
  scheduleExportSchema,
  type CopyWeekInput,
  type ExportFilter,
  type RepeatShiftInput,
  type TimeOff,
} from "@rotapin/core/schemas/planning";
import type { Shift } from "@rotapin/core/schemas/shifts";
import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { api } from "@/lib/api/client";
import { usePendingShifts } from "@/lib/offline/shift-edits";
import { SHIFT_LISTS_KEY } from "./keys";
import { queryClient } from "./query-client";
import { replaceShifts } from "./shift-cache";
import { getShiftListOptions, getWeekFilter } from "./shifts";
import { getWeekTimeOffOptions } from "./time-off";

/** An item near a week boundary is in two lists, and is kept once. */
function mergeWeekLists<Item extends { id: string }>(queries: { data?: Item[] }[]): Item[] {
  const items = queries.flatMap(({ data = [] }) => data);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** The loaded shifts of the given weeks. It shares the schedule's cache, so it works offline. */
export function useShiftsOfWeeks(weekStarts: string[]): Shift[] {
  const team = useCurrentTeam();
  const pendingShifts = usePendingShifts();
  const shifts = useQueries({
    queries: weekStarts.map((weekStart) => getShiftListOptions(getWeekFilter(team, weekStart))),
    combine: mergeWeekLists<Shift>,
  });
  return useMemo(
    () => replaceShifts(shifts, pendingShifts, { teamId: team.id }),
    [shifts, pendingShifts, team.id],
  );
}

export function useTimeOffOfWeeks(weekStarts: string[]): TimeOff[] {
  const team = useCurrentTeam();
  return useQueries({
    queries: weekStarts.map((weekStart) => getWeekTimeOffOptions(team.id, weekStart)),
    combine: mergeWeekLists<TimeOff>,
  });
}

async function postCopies(url: string, input: CopyWeekInput | RepeatShiftInput) {
  const summary = await api.post(url, copySummarySchema, input);
  void queryClient.invalidateQueries({ queryKey: SHIFT_LISTS_KEY });
  return summary;
}

export function copyWeek(teamId: string, input: CopyWeekInput) {
  return postCopies(`/teams/${teamId}/copy-week`, input);
}

export function repeatShift({ id, version }: Shift, dates: string[]) {
  return postCopies(`/shifts/${id}/repeat`, { version, dates });
}

export function fetchScheduleExport(teamId: string, filter: ExportFilter) {
  return api.get(`/teams/${teamId}/export`, scheduleExportSchema, { params: filter });
}
