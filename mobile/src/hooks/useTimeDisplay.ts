import type { TimeDisplay } from "@rotapin/core/time/format";
import { useMemo } from "react";
import { useClockStore } from "@/lib/state/clock-store";
import { useCurrentTeam } from "./useCurrentTeam";

/** The current team's time zone and the device's clock format. */
export function useTimeDisplay(): TimeDisplay {
  const timeZone = useCurrentTeam().timezone;
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  return useMemo(() => ({ timeZone, uses24HourClock }), [timeZone, uses24HourClock]);
}
