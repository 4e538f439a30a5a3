import { alertSchema, type Alert } from "@rotapin/core/schemas/alerts";
import { queryOptions, useQuery } from "@tanstack/react-query";
import * as z from "zod";
import { api, ignoredDataSchema } from "@/lib/api/client";
import { queryClient } from "./query-client";

const ALERTS_KEY = ["alerts"];

export function fetchAlerts(): Promise<Alert[]> {
  return api.get("/alerts", z.array(alertSchema));
}

const alertsOptions = queryOptions({
  queryKey: ALERTS_KEY,
  queryFn: fetchAlerts,
  refetchOnWindowFocus: "always",
  meta: { isPersisted: true },
});

/** The user's alerts across all teams, newest first. An event invalidates them when one is added. */
export function useAlerts() {
  return useQuery({ ...alertsOptions, staleTime: Infinity });
}

/** Also refetches on mount, because an alert's text reflects later changes to its shifts. */
export function useInboxAlerts() {
  return useQuery({ ...alertsOptions, refetchOnMount: "always" });
}

/** Never rejects. After a failure the alerts keep their state, and are marked when next shown. */
export async function markAlerts(state: "seen" | "read", alertIds: string[]): Promise<void> {
  if (alertIds.length === 0) return;
  try {
    await api.post(`/alerts/${state}`, ignoredDataSchema, { alertIds });
  } catch {
    return;
  }
  const now = new Date().toISOString();
  const timestamps = state === "read" ? { seenAt: now, readAt: now } : { seenAt: now };
  queryClient.setQueryData<Alert[]>(ALERTS_KEY, (alerts) =>
    alerts?.map((alert) => (alertIds.includes(alert.id) ? { ...alert, ...timestamps } : alert)),
  );
}

export function listUnreadIds(alerts: Alert[] = []): string[] {
  return alerts.filter(({ readAt }) => readAt === null).map(({ id }) => id);
}

/** Marks the alerts that only report `changeIds` as read, and refetches what is left to confirm. */
export async function refreshConfirmedAlerts(changeIds: string[]): Promise<void> {
  const confirmedAlerts = queryClient
    .getQueryData<Alert[]>(ALERTS_KEY)
    ?.filter(
      ({ shiftId, content }) =>
        shiftId && content.ownChanges.some(({ id }) => changeIds.includes(id)),
    );
  await markAlerts("read", listUnreadIds(confirmedAlerts));
  await queryClient.invalidateQueries({ queryKey: ALERTS_KEY });
}
