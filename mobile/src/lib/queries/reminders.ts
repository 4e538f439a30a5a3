import { reminderSchema, type Reminder } from "@rotapin/core/schemas/reminders";
import { useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { api } from "@/lib/api/client";
import type { NotifierPermission } from "@/lib/notifications/notifier";
import { queryClient } from "./query-client";

const REMINDERS_KEY = ["reminders"];

export function fetchReminders(): Promise<Reminder[]> {
  return api.get("/me/reminders", z.array(reminderSchema));
}

/**
 * Fetches again whenever `permission` changes. It is never served from a cache, because an old copy
 * could undo what the background task has scheduled since.
 */
export function useReminders(permission: NotifierPermission | undefined) {
  return useQuery({
    queryKey: [...REMINDERS_KEY, { permission }],
    queryFn: fetchReminders,
    enabled: permission !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Discards a response in flight, which may predate the reason for the refresh. */
export async function refreshReminders(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: REMINDERS_KEY });
  await queryClient.invalidateQueries({ queryKey: REMINDERS_KEY });
}
