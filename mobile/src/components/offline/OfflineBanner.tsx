import { formatTime } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useNow, useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatTimestamp } from "@/lib/format";

interface OfflineBannerProps {
  /** The query whose cached data is on screen. */
  query?: { dataUpdatedAt: number; error: unknown };
}

/** Shows while the app is offline, or while `query` holds data that it failed to refresh. */
export function OfflineBanner({ query }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const display = useTimeDisplay();
  const now = useNow();
  const today = useToday();
  const updatedAt = query?.dataUpdatedAt ? new Date(query.dataUpdatedAt) : undefined;
  if (isOnline && !(updatedAt && query?.error)) return null;

  const formatUpdate = (instant: Date) =>
    toWallTime(instant, display.timeZone).date === today
      ? formatTime(instant, display)
      : formatTimestamp(instant, now, display);

  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={isOnline ? "Couldn't refresh" : "You're offline"}
      detail={updatedAt && `Last updated ${formatUpdate(updatedAt)}`}
    />
  );
}
