import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { ApiError, getErrorMessage, hasErrorStatus } from "@/lib/api/errors";
import { showToast } from "@/lib/state/toast-store";
import { TEAMS_KEY } from "./keys";

declare module "@tanstack/react-query" {
  interface Register {
    /** `isPersisted` keeps the query's data, which must be plain JSON, for offline use. */
    queryMeta: { isPersisted?: boolean };
    /** `isErrorShownInline` suppresses the error toast. */
    mutationMeta: { isErrorShownInline?: boolean };
  }
}

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;
const SERVER_FAULT_REFETCH_MS = 5_000;

const isServerFault = (error: unknown) => hasErrorStatus(error, 500, 503);

function detectLostMembership(error: Error): void {
  if (error instanceof ApiError && error.code === "NOT_A_MEMBER") {
    void queryClient.invalidateQueries({ queryKey: TEAMS_KEY });
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // With networkMode "always", an offline request fails with a message instead of pausing.
    queries: {
      networkMode: "always",
      refetchOnReconnect: "always",
      staleTime: STALE_TIME_MS,
      // A garbage-collected query would also disappear from the offline cache.
      gcTime: Infinity,
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isServerFault(error),
      // An event triggers only one refetch, so a server fault would otherwise leave stale data.
      refetchInterval: ({ state }) => isServerFault(state.error) && SERVER_FAULT_REFETCH_MS,
    },
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({ onError: detectLostMembership }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, { meta, options }) => {
      detectLostMembership(error);
      if (!options.onError && !meta?.isErrorShownInline) showToast(getErrorMessage(error), "error");
    },
  }),
});
