import type { Shift } from "@rotapin/core/schemas/shifts";
import { isOverlapping } from "@rotapin/core/time/intervals";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import {
  getListFilter,
  getTeamKey,
  SHIFT_DETAILS_KEY,
  SHIFT_LISTS_KEY,
  SHIFTS_KEY,
  type ShiftFilter,
} from "./keys";
import { setPatchedData } from "./query-updates";

function isMatchingFilter(shift: Shift, { teamId, assigneeId, interval }: ShiftFilter): boolean {
  return (
    shift.deletedAt === null &&
    (!teamId || shift.teamId === teamId) &&
    (!assigneeId || shift.assigneeId === assigneeId) &&
    (!interval || isOverlapping(shift, interval))
  );
}

/**
 * Adds, replaces or removes each of `replacements` in `list` according to `filter`. The result is
 * sorted by start, and is `list` itself when no replacement concerns it.
 */
export function replaceShifts(list: Shift[], replacements: Shift[], filter: ShiftFilter): Shift[] {
  const replacedIds = new Set(replacements.map((shift) => shift.id));
  const kept = list.filter((shift) => !replacedIds.has(shift.id));
  const added = replacements.filter((shift) => isMatchingFilter(shift, filter));
  if (kept.length === list.length && added.length === 0) return list;
  return [...kept, ...added].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
}

function getCachedLists(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<Shift[]>({ queryKey: SHIFT_LISTS_KEY })
    .flatMap(([queryKey, shifts]) =>
      shifts ? [{ queryKey, shifts, filter: getListFilter(queryKey) }] : [],
    );
}

function getCachedDetails(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<Shift>({ queryKey: SHIFT_DETAILS_KEY })
    .flatMap(([queryKey, shift]) => (shift ? [{ queryKey, shift }] : []));
}

function getUpdatedAt(queryClient: QueryClient, queryKey: QueryKey): number {
  return queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
}

/** The newest of `shifts` for each id, without those that the cache holds in a newer version. */
export function selectNewestShifts(queryClient: QueryClient, shifts: Shift[]): Shift[] {
  if (shifts.length === 0) return shifts;
  const oldestFirst = [...shifts].sort((first, second) => first.version - second.version);
  const shiftsById = new Map(oldestFirst.map((shift) => [shift.id, shift]));
  const cachedShifts = [
    ...getCachedLists(queryClient).flatMap((list) => list.shifts),
    ...getCachedDetails(queryClient).map((detail) => detail.shift),
  ];
  for (const cached of cachedShifts) {
    const incoming = shiftsById.get(cached.id);
    if (incoming && incoming.version < cached.version) shiftsById.delete(cached.id);
  }
  return [...shiftsById.values()];
}

/** A response in flight may predate a change and would overwrite it, so its request is repeated. */
async function restartShiftFetches(queryClient: QueryClient): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: SHIFTS_KEY, fetchStatus: "fetching" });
  await queryClient.cancelQueries({ predicate: (query) => queries.includes(query) });
  await queryClient.refetchQueries({ predicate: (query) => queries.includes(query) });
}

/** Merges created, changed or deleted shifts into every cached query. The newer version wins. */
export function applyShiftsToCache(queryClient: QueryClient, shifts: Shift[]): void {
  const newestShifts = selectNewestShifts(queryClient, shifts);
  if (newestShifts.length === 0) return;
  const shiftsById = new Map(newestShifts.map((shift) => [shift.id, shift]));
  void restartShiftFetches(queryClient);

  for (const list of getCachedLists(queryClient)) {
    const merged = replaceShifts(list.shifts, newestShifts, list.filter);
    if (merged !== list.shifts) setPatchedData(queryClient, list.queryKey, merged);
  }
  for (const detail of getCachedDetails(queryClient)) {
    const shift = shiftsById.get(detail.shift.id);
    if (shift) setPatchedData(queryClient, detail.queryKey, shift);
  }
  // Other queries keyed by one of these shifts, such as its history, are now out of date.
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      queryKey[0] !== SHIFTS_KEY[0] &&
      queryKey.some((part) => typeof part === "string" && shiftsById.has(part)),
  });
}

/** The shift as the most recently fetched list holds it, and that list's timestamp. */
export function findListedShift(queryClient: QueryClient, shiftId: string) {
  return getCachedLists(queryClient)
    .flatMap(({ queryKey, shifts }) => {
      const shift = shifts.find(({ id }) => id === shiftId);
      return shift ? [{ shift, updatedAt: getUpdatedAt(queryClient, queryKey) }] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/** Empties each query that may hold the team's shifts, and refetches those that are in use. */
export function resetTeamShifts(queryClient: QueryClient, teamId: string): void {
  void queryClient.resetQueries({
    queryKey: SHIFT_LISTS_KEY,
    predicate: ({ queryKey }) => (getListFilter(queryKey).teamId ?? teamId) === teamId,
  });
  const queryKeys = [
    SHIFT_DETAILS_KEY,
    getTeamKey(teamId, "swaps"),
    getTeamKey(teamId, "acknowledgements"),
  ];
  for (const queryKey of queryKeys) void queryClient.resetQueries({ queryKey });
}

/** Removes everything cached about a team that the user no longer belongs to. */
export function removeTeamData(queryClient: QueryClient, teamId: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(teamId) });
  for (const { queryKey, shift } of getCachedDetails(queryClient)) {
    if (shift.teamId === teamId) queryClient.removeQueries({ queryKey });
  }
  for (const { queryKey, shifts, filter } of getCachedLists(queryClient)) {
    const retained = shifts.filter((shift) => shift.teamId !== teamId);
    if (filter.teamId === teamId) queryClient.removeQueries({ queryKey });
    else if (retained.length < shifts.length) setPatchedData(queryClient, queryKey, retained);
  }
}
