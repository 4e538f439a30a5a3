import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

// A response in flight may have been read before an event, and would then overwrite its effect.
function isFetching(query: Query): boolean {
  return query.state.fetchStatus !== "idle";
}

function runAfterFetch(query: Query, callback: () => void): void {
  void query.promise?.then(callback, callback);
}

/** Refetches or marks stale each query whose resource, the first element of its key, matches. */
export function refreshQueries(
  queryClient: QueryClient,
  isAffected: (resource: string) => boolean = () => true,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (!isAffected(String(query.queryKey[0]))) continue;
    const filters = { predicate: (other: Query) => other === query };
    // Without cancelRefetch, a burst of events shares one refetch.
    const invalidateQuery = () =>
      void queryClient.invalidateQueries(filters, { cancelRefetch: false });
    if (isFetching(query)) runAfterFetch(query, invalidateQuery);
    else invalidateQuery();
  }
}

/** Keeps the query's timestamp and staleness: a partial update does not refresh the rest. */
export function setPatchedData(queryClient: QueryClient, queryKey: QueryKey, data: unknown): void {
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data, { updatedAt: state?.dataUpdatedAt });
  if (state?.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
  }
}

/** Updates a query's cached data, and the result of its current fetch. `update` is idempotent. */
export function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;
  const applyUpdate = () => {
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data) setPatchedData(queryClient, queryKey, update(data));
  };
  if (isFetching(query)) runAfterFetch(query, applyUpdate);
  applyUpdate();
}
