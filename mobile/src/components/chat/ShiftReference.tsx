import type { Shift } from "@rotapin/core/schemas/shifts";
import { formatDate, formatTimeRange } from "@rotapin/core/time/format";
import { toWallTime } from "@rotapin/core/time/zones";
import { View } from "react-native";
import { RoleStripe, RoleText } from "@/components/shifts/RoleMarks";
import { Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useTimeDisplay } from "@/hooks/useTimeDisplay";
import { getAssigneeLabel } from "@/lib/format";
import { useShift } from "@/lib/queries/shifts";

function ShiftSummary({ shift }: { shift: Shift }) {
  const user = useCurrentUser();
  const display = useTimeDisplay();
  const isDeleted = shift.deletedAt !== null;
  return (
    <>
      <Text variant="caption">
        {formatDate(toWallTime(shift.start, display.timeZone).date)}
        {shift.roleLabel && " · "}
        {shift.roleLabel && <RoleText roleLabel={shift.roleLabel} />}
        {` · ${getAssigneeLabel(shift, user.id)}`}
      </Text>
      <Text weight="bold" className={isDeleted ? "text-muted line-through" : undefined}>
        {formatTimeRange(shift, display)}
      </Text>
      {isDeleted && (
        <Text variant="caption" color="danger" weight="semibold">
          This shift was deleted
        </Text>
      )}
    </>
  );
}

/** A shift in its current state, as the content of a row. */
export function ShiftReference({ shiftId }: { shiftId: string }) {
  const { data: shift, error } = useShift(shiftId);
  return (
    <View className="min-h-10 shrink grow flex-row items-center gap-2.5">
      <RoleStripe roleLabel={shift?.roleLabel ?? null} />
      <View className="shrink">
        {shift ? (
          <ShiftSummary shift={shift} />
        ) : (
          <Text color="muted">{error ? "Couldn't load this shift" : "Loading shift…"}</Text>
        )}
      </View>
    </View>
  );
}
