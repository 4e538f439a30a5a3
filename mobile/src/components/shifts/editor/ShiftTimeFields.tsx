import { formatDate, formatDuration } from "@rotapin/core/time/format";
import { getDurationMs, type Interval } from "@rotapin/core/time/intervals";
import { resolveWallInterval, toWallInterval, type WallInterval } from "@rotapin/core/time/zones";
import Clock from "lucide-react-native/icons/clock";
import Moon from "lucide-react-native/icons/moon";
import type { Control } from "react-hook-form";
import { View } from "react-native";
import { TimeZoneNote } from "@/components/schedule/TimeZoneNote";
import { Banner, DateField, TimeField } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { usePickerField } from "@/hooks/usePickerField";
import type { EditableValues } from "@/lib/offline/queued-edit";
import { getEndDate, type ShiftFormValues } from "@/lib/shifts/shift-form";

export type ShiftFormControl = Control<ShiftFormValues, unknown, EditableValues>;

// The three fields are validated together, so changing one can clear another's error.
const TIME_FIELD_NAMES: (keyof WallInterval)[] = ["date", "start", "end"];

function IntervalSummary({ interval }: { interval: Interval }) {
  const wallInterval = toWallInterval(interval, useCurrentTeam().timezone);
  const endDate = getEndDate(wallInterval);
  const endsNextDay = endDate !== wallInterval.date;
  const durationMs = getDurationMs(interval);
  const hasClockChange = durationMs !== getDurationMs(resolveWallInterval(wallInterval, "UTC"));

  return (
    <>
      <Banner
        tone={endsNextDay ? "primary" : "neutral"}
        icon={endsNextDay ? Moon : Clock}
        title={
          endsNextDay
            ? `Ends the next day, ${formatDate(endDate)}`
            : formatDate(endDate, "EEEE d MMMM")
        }
        detail={formatDuration(durationMs)}
        message={hasClockChange ? "The clocks change during this shift." : undefined}
      />
      <TimeZoneNote instants={[interval.start, interval.end]} />
    </>
  );
}

interface ShiftTimeFieldsProps {
  control: ShiftFormControl;
  /** The instants that the fields resolve to, or null while they are invalid. */
  interval: Interval | null;
}

export function ShiftTimeFields({ control, interval }: ShiftTimeFieldsProps) {
  const dateProps = usePickerField(control, "date", TIME_FIELD_NAMES);
  const startProps = usePickerField(control, "start", TIME_FIELD_NAMES);
  const endProps = usePickerField(control, "end", TIME_FIELD_NAMES);

  return (
    <>
      <DateField label="Date" {...dateProps} />
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          <TimeField label="Start time" className="min-w-[8.5rem] flex-1" {...startProps} />
          <TimeField label="End time" className="min-w-[8.5rem] flex-1" {...endProps} />
        </View>
        {interval && <IntervalSummary interval={interval} />}
      </View>
    </>
  );
}
