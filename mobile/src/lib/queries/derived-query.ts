interface SourceQuery {
  error: unknown;
  refetch: () => unknown;
}

/** Presents `data`, which is computed from `sources`, as one query for `QueryState`. */
export function deriveQuery<Data>(data: Data | undefined, sources: SourceQuery[]) {
  return {
    data,
    error: sources.find(({ error }) => error)?.error,
    refetch: () => Promise.all(sources.map(({ refetch }) => refetch())),
  };
}
