import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatTimeRange } from "@rotapin/core/time/format";
import { getIntersection, type Interval } from "@rotapin/core/time/intervals";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { AvatarStack, Card, Icon, Text } from "@/components/ui";
import { useCoworkers } from "@/hooks/useCoworkers";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { formatCount } from "@/lib/format";
import { useRootNavigation } from "@/navigation/stack";

/** Sums up who overlaps with `shift`, one of the user's own. */
export function CoworkerSummary({ shift }: { shift: Shift }) {
  const navigation = useRootNavigation();
  const display = useTimeDisplay();
  const { people = [], overlaps = [] } = useCoworkers(shift).data ?? {};
  if (people.length === 0) return null;

  const commonInterval = overlaps.reduce<Interval | null>(
    (common, { interval }) => common && getIntersection(common, interval),
    shift,
  );
  return (
    <Card
      tone="primary"
      onPress={() => navigation.navigate("ShiftDetail", { shiftId: shift.id })}
      className="flex-row items-center gap-1 pl-3.5 pr-2"
    >
      <View className="flex-1">
        <Text weight="bold">
          {formatCount(people.length, "person works", "people work")} with you
        </Text>
        <Text variant="caption">
          {commonInterval
            ? `Together ${formatTimeRange(commonInterval, display)}`
            : `During ${formatTimeRange(shift, display)}`}
        </Text>
      </View>
      <AvatarStack people={people} />
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}
