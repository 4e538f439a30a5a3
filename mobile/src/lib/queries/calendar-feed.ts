import { calendarFeedSchema } from "@rotapin/core/schemas/planning";
import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { queryClient } from "./query-client";

const CALENDAR_FEED_KEY = ["calendarFeed"];
const CALENDAR_FEED_URL = "/me/calendar-feed";

/** The URL is a secret, so it is not persisted. */
export function useCalendarFeed() {
  return useQuery({
    queryKey: CALENDAR_FEED_KEY,
    queryFn: () => api.get(CALENDAR_FEED_URL, calendarFeedSchema),
  });
}

export function useCalendarFeedAction(action: "create" | "revoke") {
  const sendRequest = action === "create" ? api.put : api.delete;
  return useMutation({
    mutationFn: () => sendRequest(CALENDAR_FEED_URL, calendarFeedSchema),
    onSuccess: (feed) => queryClient.setQueryData(CALENDAR_FEED_KEY, feed),
  });
}
