import { QueryObserver } from "@tanstack/react-query";
import { ApiError } from "@/lib/api/errors";
import { queryClient } from "@/lib/queries/query-client";

jest.useFakeTimers();

test("a query that hit a server fault is refetched until it succeeds, and then no more", async () => {
  const fault = new ApiError(503, { code: "UNAVAILABLE", message: "Try again" });
  const queryFn = jest.fn().mockRejectedValue(fault);
  const observer = new QueryObserver(queryClient, { queryKey: ["week"], queryFn });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(20_000);

  queryFn.mockClear().mockResolvedValue("current");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(observer.getCurrentResult().data).toBe("current");
  expect(queryFn).toHaveBeenCalledTimes(1);
});
