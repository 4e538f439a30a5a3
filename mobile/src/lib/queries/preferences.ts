import { preferencesSchema, type Preferences } from "@rotapin/core/schemas/preferences";
import { queryOptions, useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { queryClient } from "./query-client";
import { refreshReminders } from "./reminders";

export const preferencesOptions = queryOptions({
  queryKey: ["preferences"],
  queryFn: () => api.get("/me/preferences", preferencesSchema),
  meta: { isPersisted: true },
});

export function usePreferences() {
  return useQuery(preferencesOptions);
}

export function useUpdatePreferences({ isSilent = false } = {}) {
  return useMutation({
    // Updates are sent one at a time, so the last response is the newest state.
    scope: { id: "preferences" },
    mutationFn: (input: Partial<Preferences>) =>
      api.patch("/me/preferences", preferencesSchema, input),
    onSuccess: async (preferences, input) => {
      await queryClient.cancelQueries({ queryKey: preferencesOptions.queryKey });
      queryClient.setQueryData(preferencesOptions.queryKey, preferences);
      if ("reminderLeadMinutes" in input) void refreshReminders();
    },
    meta: { isErrorShownInline: isSilent },
  });
}
