import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, formatDuration, formatTimeRange } from "@rotapin/core/time/format";
import { getDurationMs } from "@rotapin/core/time/intervals";
import { toWallTime } from "@rotapin/core/time/zones";
import Moon from "lucide-react-native/icons/moon";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";
import { ReminderLabel } from "@/components/alerts/ReminderLabel";
import { TimeZoneNote } from "@/components/schedule/TimeZoneNote";
import { Avatar, Badge, Card, Icon, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useToday } from "@/hooks/useNow";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getAssigneeName } from "@/lib/format";
import { formatDayHeading } from "@/lib/format-time";
import { isOvernight } from "@/lib/schedule/days";
import { RoleBadge } from "./RoleMarks";

export function ShiftOverview({ shift }: { shift: Shift }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const today = useToday();
  const isDeleted = shift.deletedAt !== null;

  return (
    <>
      <View className="gap-1 px-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" color="accent">
            {formatDayHeading(toWallTime(shift.start, display.timeZone).date, today)}
          </Text>
          {!isDeleted && <ReminderLabel shift={shift} />}
        </View>
        <Text
          testID="shift-times"
          variant="display"
          color={isDeleted ? "muted" : "ink"}
          className={isDeleted ? "line-through" : undefined}
        >
          {formatTimeRange(shift, display)}
        </Text>
        <TimeZoneNote instants={[shift.start, shift.end]} />
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full flex-row items-center gap-2">
            <Avatar userId={shift.assigneeId} name={shift.assigneeName} />
            <Text color="muted" className="shrink">
              <Text variant="strong">{getAssigneeName(shift)}</Text>
              {shift.assigneeId === user.id && " (you)"}
              {shift.printedName !== null && " (hasn't joined yet)"}
            </Text>
          </View>
          <View className="max-w-full flex-row flex-wrap gap-1.5">
            {!!shift.roleLabel && <RoleBadge roleLabel={shift.roleLabel} />}
            <Badge label={formatDuration(getDurationMs(shift))} />
            {isOvernight(shift, display.timeZone) && (
              <Badge
                icon={Moon}
                label={`Ends ${formatDate(toWallTime(shift.end, display.timeZone).date)}`}
              />
            )}
          </View>
        </View>
      </View>
      {!!shift.notes && (
        <Card tone="neutral" className="flex-row gap-2.5 py-2.5">
          <Icon icon={StickyNote} />
          <Text selectable className="flex-1">
            {shift.notes}
          </Text>
        </Card>
      )}
    </>
  );
}
