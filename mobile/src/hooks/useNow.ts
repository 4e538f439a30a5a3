import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import { useEffect, useMemo, useState } from "react";
import { subscribeToForeground } from "@/lib/device/app-state";
import { useCurrentTeam } from "./useCurrentTeam";

/** The current time, updated at the start of each minute and on return to the app. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToForeground(() => setNow(new Date())), []);
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}

/** Today's date, YYYY-MM-DD, in the current team's time zone. */
export function useToday(): string {
  const now = useNow();
  const { timezone } = useCurrentTeam();
  return useMemo(() => toWallTime(now, timezone).date, [now, timezone]);
}
