import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { useMemo, useSyncExternalStore } from "react";
import { subscribeToForeground } from "@/lib/device/app-state";
import { useCurrentTeam } from "./useCurrentTeam";

// Every row of a list reads the time, so all components share one timer.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let unsubscribeFromForeground: (() => void) | undefined;

const getMinuteStartMs = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(handleTick, getMinuteStartMs() + MINUTE_MS - Date.now());
}

function handleTick(): void {
  scheduleTick();
  for (const listener of listeners) listener();
}

function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
    unsubscribeFromForeground = subscribeToForeground(handleTick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    unsubscribeFromForeground?.();
  };
}

/** The start of the current minute, updated as it passes and on return to the app. */
export function useNow(): Date {
  const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}

/** Today's date, YYYY-MM-DD, in the current team's time zone. */
export function useToday(): string {
  const { timezone } = useCurrentTeam();
  const getToday = () => toWallTime(new Date(getMinuteStartMs()), timezone).date;
  return useSyncExternalStore(subscribeToMinutes, getToday);
}
