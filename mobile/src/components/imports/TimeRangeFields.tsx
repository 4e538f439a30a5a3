import { formatDuration } from "@rotapin/core/time/format";
import { getDurationMs } from "@rotapin/core/time/intervals";
import { resolveWallInterval } from "@rotapin/core/time/zones";
import { View } from "react-native";
import { Text, TimeField } from "@/components/ui";
import type { PickerField } from "@/hooks/usePickerField";
import { wallIntervalSchema } from "@/lib/shifts/shift-form";

export function TimeRangeFields({ start, end }: { start: PickerField; end: PickerField }) {
  // The length as written is the same on any date in UTC.
  const times = wallIntervalSchema.safeParse({
    date: "2000-01-01",
    start: start.value,
    end: end.value,
  }).data;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <TimeField label="Start time" className="min-w-[8.5rem] flex-1" {...start} />
        <TimeField label="End time" className="min-w-[8.5rem] flex-1" {...end} />
      </View>
      {times && (
        <Text variant="caption" aria-live="polite" className="px-0.5">
          {formatDuration(getDurationMs(resolveWallInterval(times, "UTC")))}
          {times.end <= times.start && (
            <Text color="accent" weight="semibold">
              {" "}
              · Ends the next day
            </Text>
          )}
        </Text>
      )}
    </View>
  );
}
