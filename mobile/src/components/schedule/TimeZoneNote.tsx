import { isValidTimeZone, toWallTime } from "@rotapin/core/time/zones";
import Globe from "lucide-react-native/icons/globe";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { formatTimeZone } from "@/lib/format";
import { useClockStore } from "@/lib/state/clock-store";

function formatWallClock(instant: string, timeZone: string): string {
  const { date, time } = toWallTime(instant, timeZone);
  return `${date}T${time}`;
}

/** Names the team's time zone if the device's clock reads differently at any of `instants`. */
export function TimeZoneNote({ instants }: { instants: string[] }) {
  const { timezone } = useCurrentTeam();
  const deviceTimeZone = useClockStore((state) => state.timeZone);
  const isSameClock =
    timezone === deviceTimeZone ||
    (isValidTimeZone(deviceTimeZone) &&
      instants.every(
        (instant) =>
          formatWallClock(instant, timezone) === formatWallClock(instant, deviceTimeZone),
      ));
  if (isSameClock) return null;

  return (
    <View className="flex-row items-center gap-1.5 px-0.5">
      <Icon icon={Globe} color="warning" size={15} />
      <Text variant="caption" color="warning" weight="medium" className="flex-1">
        {`Shown in ${formatTimeZone(timezone)} time, not this device's`}
      </Text>
    </View>
  );
}
