import { DAY_MS, isOverlapping } from "@rotapin/core/time/intervals";
import type { QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { getListFilter, SHIFT_LISTS_KEY, TEAMS_KEY } from "@/lib/queries/keys";

/** Android cannot read back an AsyncStorage value larger than about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;

const PRIORITY_DAY_COUNT = 7;

/** Lower values are kept first: the team list, then the coming days' shifts, then the rest. */
function getPriority(queryKey: QueryKey, nowMs: number): number {
  if (queryKey[0] === TEAMS_KEY[0]) return 0;
  if (!SHIFT_LISTS_KEY.every((part, index) => queryKey[index] === part)) return 2;
  const { interval } = getListFilter(queryKey);
  const comingDays = {
    start: new Date(nowMs).toISOString(),
    end: new Date(nowMs + PRIORITY_DAY_COUNT * DAY_MS).toISOString(),
  };
  return !interval || isOverlapping(interval, comingDays) ? 1 : 2;
}

/** Serializes the queries that fit in `MAX_CACHE_BYTES`, by priority and then by recency. */
export function serializeBoundedCache(client: PersistedClient): string {
  const rankedQueries = [...client.clientState.queries].sort(
    (first, second) =>
      getPriority(first.queryKey, client.timestamp) -
        getPriority(second.queryKey, client.timestamp) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const encoder = new TextEncoder();
  const queries: typeof rankedQueries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const { state, ...query } of rankedQueries) {
    // A failed refetch leaves usable data; its error does not apply to the next launch.
    const storedQuery = {
      ...query,
      state: { ...state, status: "success" as const, error: null, fetchFailureReason: null },
    };
    const byteCount = encoder.encode(JSON.stringify(storedQuery)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
