import { formatTime } from "@rotapin/core/time/format";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useState } from "react";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow, useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatTimestamp } from "@/lib/format-time";

const SLOW_REFRESH_MS = 1_500;
const RECENT_DATA_AGE_MS = 5 * MINUTE_MS;

interface OfflineBannerProps {
  /** The query whose cached data is on screen. */
  query?: { dataUpdatedAt: number; error: unknown; isFetching?: boolean };
}

/** True once `isFetching` has been true for `SLOW_REFRESH_MS`. */
function useIsRefreshSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REFRESH_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** Shows while the app is offline, or while `query` holds data that it has not managed to refresh. */
export function OfflineBanner({ query }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const isRefreshSlow = useIsRefreshSlow(query?.isFetching ?? false);
  const display = useTimeDisplay();
  const now = useNow();
  const today = useToday();
  const updatedAt = query?.dataUpdatedAt ? new Date(query.dataUpdatedAt) : undefined;

  function getTitle(): string | null {
    if (!isOnline) return "You're offline";
    if (!updatedAt) return null;
    if (query?.error) return "Couldn't refresh";
    // On a weak signal, old data would otherwise look current until the request times out.
    const isDataOld = now.getTime() - updatedAt.getTime() > RECENT_DATA_AGE_MS;
    return isRefreshSlow && isDataOld ? "Updating…" : null;
  }

  const formatUpdate = (instant: Date) =>
    toWallTime(instant, display.timeZone).date === today
      ? formatTime(instant, display)
      : formatTimestamp(instant, now, display);

  const title = getTitle();
  if (!title) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={title}
      detail={updatedAt && `Last updated ${formatUpdate(updatedAt)}`}
    />
  );
}
