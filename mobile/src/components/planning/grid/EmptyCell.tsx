import type { TimeOff } from "@rotapin/core/schemas/planning";
import { canManageShift } from "@rotapin/core/shifts/rules";
import { formatDate } from "@rotapin/core/time/format";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui";
import { useCurrentActor } from "@/hooks/useCurrentActor";
import { mergeClasses } from "@/lib/class-names";
import { joinDetails } from "@/lib/format";
import type { PersonWeek } from "@/lib/planning/person-weeks";
import { useRootNavigation } from "@/navigation/stack";
import { getTimeOffLabel, TimeOffMark } from "./TimeOffMark";

interface EmptyCellProps {
  week: PersonWeek;
  date: string;
  timeOff: TimeOff | undefined;
}

/** A cell without a shift. It opens the editor if the user may add a shift for this person. */
export function EmptyCell({ week, date, timeOff }: EmptyCellProps) {
  const navigation = useRootNavigation();
  const actor = useCurrentActor();
  const [isHovered, setIsHovered] = useState(false);
  const className = mergeClasses(
    "grow items-center justify-center rounded-lg",
    timeOff?.status === "approved" ? "bg-subtle" : "bg-surface",
  );
  const timeOffMark = timeOff && <TimeOffMark timeOff={timeOff} color="muted" />;

  const isAssignable = week.kind === "member" || week.kind === "unassigned";
  if (!isAssignable || !canManageShift(actor, { assigneeId: week.userId })) {
    return <View className={className}>{timeOffMark}</View>;
  }
  const actionLabel = week.userId ? `New shift for ${week.name}` : "New unassigned shift";
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(actionLabel, formatDate(date), timeOff && getTimeOffLabel(timeOff))}
      onPress={() => navigation.navigate("ShiftEditor", { date, assigneeId: week.userId ?? "" })}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      className={mergeClasses(className, "active:bg-primary-soft", isHovered && "bg-primary-soft")}
    >
      {timeOffMark ?? (isHovered && <Icon icon={Plus} color="accent" />)}
    </Pressable>
  );
}
