import { includesDate } from "@rotapin/core/planning/date-ranges";
import { getWeekStart } from "@rotapin/core/time/calendar";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useWeekTimeOff } from "@/lib/queries/time-off";
import { useTeamStore } from "@/lib/state/team-store";

/** One line that names the people who have approved time off on `date`. */
export function DayTimeOff({ date }: { date: string }) {
  const user = useCurrentUser();
  const isMineOnly = useTeamStore((state) => state.isMineOnly);
  const { data: timeOff = [] } = useWeekTimeOff(getWeekStart(date, useCurrentTeam().weekStartsOn));
  const names = timeOff
    .filter((entry) => entry.status === "approved" && includesDate(entry, date))
    .filter(({ userId }) => !isMineOnly || userId === user.id)
    .map(({ userId, userName }) => (userId === user.id ? "You" : userName));
  if (names.length === 0) return null;

  return (
    <View className="mb-2 flex-row items-center gap-2 rounded-xl bg-subtle px-3 py-1.5">
      <Icon icon={TreePalm} size={15} />
      <Text variant="caption" className="flex-1">
        Time off: {names.join(", ")}
      </Text>
    </View>
  );
}
