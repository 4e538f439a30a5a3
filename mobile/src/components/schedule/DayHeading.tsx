import { formatDuration } from "@rotapin/core/time/format";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable } from "react-native";
import { Icon, SectionLabel } from "@/components/ui";
import { formatCount } from "@/lib/format";
import { formatDayHeading } from "@/lib/format-time";
import { sumDurationsMs, type ScheduleDay } from "@/lib/schedule/days";
import { openDay } from "@/navigation/actions";

interface DayHeadingProps {
  day: ScheduleDay;
  today: string;
  isMineOnly: boolean;
}

function summarizeDay({ shifts }: ScheduleDay, isMineOnly: boolean): string {
  if (shifts.length === 0) return "No shifts";
  return isMineOnly ? formatDuration(sumDurationsMs(shifts)) : formatCount(shifts.length, "shift");
}

/** A day's heading in the week list, which opens that day. */
export function DayHeading({ day, today, isMineOnly }: DayHeadingProps) {
  return (
    <Pressable
      role="button"
      onPress={() => openDay(day.date)}
      // The touch target includes the gap below the previous row.
      className="-mt-2 min-h-11 flex-row items-center pt-1 active:opacity-60"
    >
      <SectionLabel
        title={formatDayHeading(day.date, today)}
        detail={summarizeDay(day, isMineOnly)}
        className="flex-1"
      />
      <Icon icon={ChevronRight} size={16} />
    </Pressable>
  );
}
