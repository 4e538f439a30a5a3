import type { Interval } from "@rotapin/core/time/intervals";
import type { QueryKey } from "@tanstack/react-query";

export const TEAMS_KEY = ["teams"] as const;

/** The prefix of every query that holds one team's data, which is dropped with the membership. */
export function getTeamKey<Parts extends unknown[]>(teamId: string, ...parts: Parts) {
  return ["team", teamId, ...parts] as const;
}

/** The team id in a key built by `getTeamKey`, or null for any other key. */
export function getKeyTeamId([scope, teamId]: QueryKey): string | null {
  return scope === "team" && typeof teamId === "string" ? teamId : null;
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

export const getShiftKey = (shiftId: string) => [...SHIFT_DETAILS_KEY, shiftId] as const;
