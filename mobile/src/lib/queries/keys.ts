import type { Interval } from "@rotapin/core/time/intervals";

export const TEAMS_KEY = ["teams"] as const;

/** The key of a query that holds one team's data, which is dropped with the membership. */
export function getTeamKey<Parts extends unknown[]>(
  teamId: string,
  resource: string,
  ...parts: Parts
) {
  return [resource, teamId, ...parts] as const;
}

export const getMembersKey = (teamId: string) => getTeamKey(teamId, "members");

export const getRoleLabelsKey = (teamId: string) => getTeamKey(teamId, "roleLabels");

export const getShiftChangesKey = (teamId: string, shiftId: string) =>
  getTeamKey(teamId, "shiftChanges", shiftId);

/** The conditions that all shifts of a cached list meet. An absent field matches every shift. */
export interface ShiftFilter {
  teamId?: string;
  assigneeId?: string;
  interval?: Interval;
}

export const SHIFTS_KEY = ["shifts"] as const;
export const SHIFT_LISTS_KEY = [...SHIFTS_KEY, "list"] as const;
export const SHIFT_DETAILS_KEY = [...SHIFTS_KEY, "detail"] as const;

export const getShiftListKey = (filter: ShiftFilter) => [...SHIFT_LISTS_KEY, filter] as const;

/** The inverse of `getShiftListKey`. */
export const getListFilter = (queryKey: readonly unknown[]) => queryKey.at(-1) as ShiftFilter;

export const getShiftKey = (shiftId: string) => [...SHIFT_DETAILS_KEY, shiftId] as const;
