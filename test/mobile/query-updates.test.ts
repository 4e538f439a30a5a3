import { QueryClient } from "@tanstack/react-query";
import { patchQuery, refreshQueries } from "@/lib/queries/query-updates";

const queryKey = ["items"];
const addItem = (items) => [...new Set([...items, "new"])];
let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

const startFetch = () => queryClient.prefetchQuery({ queryKey, queryFn: async () => ["old"] });

test("a patch survives a response that was read before it", async () => {
  const response = startFetch();
  patchQuery(queryClient, queryKey, addItem);
  await response;
  expect(queryClient.getQueryData(queryKey)).toEqual(["old", "new"]);
});

test("a patch leaves an invalidated query invalidated", async () => {
  await startFetch();
  refreshQueries(queryClient);
  patchQuery(queryClient, queryKey, addItem);
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test("a refresh invalidates a response that was read before it", async () => {
  const response = startFetch();
  refreshQueries(queryClient);
  await response;
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
