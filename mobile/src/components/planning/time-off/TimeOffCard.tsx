import { countRangeDays, formatDateRange } from "@rotapin/core/planning/date-ranges";
import { canManageTimeOff, isActiveTimeOff } from "@rotapin/core/planning/time-off";
import type { TimeOff } from "@rotapin/core/schemas/planning";
import { Fragment } from "react";
import { View } from "react-native";
import { Avatar, Badge, Card, Text, type Tone } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { useToday } from "@/hooks/useNow";
import { formatCount, joinDetails } from "@/lib/format";
import { AffectedShifts } from "./AffectedShifts";
import { TimeOffActions } from "./TimeOffActions";

const STATUS_BADGES: Record<TimeOff["status"], { label: string; tone: Tone }> = {
  pending: { label: "Pending", tone: "warning" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export function TimeOffCard({ timeOff }: { timeOff: TimeOff }) {
  const actor = useCurrentActor();
  const today = useToday();
  const hasEnded = timeOff.endDate < today;
  const name = timeOff.userId === actor.userId ? "You" : timeOff.userName;

  return (
    <Card testID="time-off-card" className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <Avatar userId={timeOff.userId} name={timeOff.userName} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <View className="max-w-full">
            <Text weight="bold">{formatDateRange(timeOff, today)}</Text>
            <Text color="muted">
              {joinDetails(name, formatCount(countRangeDays(timeOff), "day"))}
            </Text>
          </View>
          <Badge {...STATUS_BADGES[timeOff.status]} />
        </View>
      </View>
      {!!timeOff.reason && (
        <View className="rounded-xl bg-subtle px-3 py-2">
          <Text>{timeOff.reason}</Text>
        </View>
      )}
      {isActiveTimeOff(timeOff) && canManageTimeOff(actor, timeOff) && (
        // The key resets the children's state when the list recycles this card.
        <Fragment key={timeOff.id}>
          {!hasEnded && <AffectedShifts userId={timeOff.userId} range={timeOff} />}
          {(!hasEnded || actor.role === "admin") && <TimeOffActions timeOff={timeOff} />}
        </Fragment>
      )}
    </Card>
  );
}
