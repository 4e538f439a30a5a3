import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Coffee from "lucide-react-native/icons/coffee";
import { CopyLastWeekButton } from "@/components/planning/CopyLastWeekButton";
import { Button, EmptyState } from "@/components/ui";
import { useCurrentTeam } from "@/hooks/useCurrentTeam";
import { useIsOnline } from "@/hooks/useIsOnline";
import { setMineOnly } from "@/lib/state/team-store";
import { useRootNavigation } from "@/navigation/stack";

interface EmptyWeekProps {
  weekStart: string;
  /** True when the week is empty only because of "My shifts only". */
  hasHiddenShifts: boolean;
}

export function EmptyWeek({ weekStart, hasHiddenShifts }: EmptyWeekProps) {
  const navigation = useRootNavigation();
  const isAdmin = useCurrentTeam().role === "admin";
  const isOnline = useIsOnline();

  if (hasHiddenShifts) {
    return (
      <EmptyState icon={Coffee} title="You have no shifts this week">
        <Button variant="soft" label="Show everyone" onPress={() => setMineOnly(false)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title="No shifts yet"
      message={
        isAdmin
          ? "Take a photo of the schedule on the wall, and everyone gets their shifts."
          : "This week’s shifts will appear here as soon as an admin publishes them."
      }
    >
      {isAdmin && (
        <Button
          icon={Camera}
          label="Import a schedule"
          disabled={!isOnline}
          onPress={() => navigation.navigate("ImportPhoto")}
        />
      )}
      {isAdmin && <CopyLastWeekButton weekStart={weekStart} />}
    </EmptyState>
  );
}
