import { addDays } from "@rotapin/core/time/calendar";
import Copy from "lucide-react-native/icons/copy";
import { Button } from "@/components/ui";
import { useScheduleWeek } from "@/hooks/useScheduleWeek";
import { useRootNavigation } from "@/navigation/stack";

/** Offers an admin to fill the week at `weekStart` from the week before, if that one has shifts. */
export function CopyLastWeekButton({ weekStart }: { weekStart: string }) {
  const navigation = useRootNavigation();
  const previousWeek = useScheduleWeek(addDays(weekStart, -7));
  if (previousWeek.days.every(({ shifts }) => shifts.length === 0)) return null;
  return (
    <Button
      variant="soft"
      icon={Copy}
      label="Copy the week before"
      onPress={() => navigation.navigate("CopyWeek", { date: previousWeek.weekStart })}
    />
  );
}
